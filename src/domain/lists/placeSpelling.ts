import { LIMITS } from '../records/limits';
import { nameKey } from '../text/plainText';

const SAYS_NOTHING = /^the | no\.? ?(?=\d)|(?<![\d.,])0+(?=\d)/g;
/** Between two digits, a gap parts two numbers: "Bin 1-2" is not "Bin 12". */
const GAP = /(?<!\d)[ #'’._-]|[ #'’._-](?!\d)/g;

/** Equal for the ways that one household writes one place: "Box #01" and "box1", "Kid's room" and "The kids rm". */
export function spellingKeyOf(name: string): string {
  const key = nameKey(name);
  if (key.length > LIMITS.itemName) return key;
  const spelled = key.replace(SAYS_NOTHING, '').replace(/ rm\b/, ' room');
  return spelled.replace(/(?<=\d)[ #._-]+(?=\d)/g, '-').replace(GAP, '') || key;
}
