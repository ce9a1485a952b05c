import type { Space } from '../../records/schemas';
import { mayBePlace } from '../placeNames';
import { wordsIn } from '../wording';
import type { NoteLine } from './noteLines';

const SHORT_FORM = /^(\p{Lu}[\p{Lu}&/]{1,4}) = (\p{L}.{2,80})$/u;
/** Its sign has been taken for a bullet: "★ = fragile". */
const MEANING_OF_SIGN = /^= \p{L}/u;

/** "SLR = single lens reflex" and "VF = viewfinder", unlike "TV = top shelf". */
function spellsOutShortForm(spaces: readonly Space[], text: string): boolean {
  const [, shortForm = '', meaning] = SHORT_FORM.exec(text) ?? [];
  if (!meaning || mayBePlace(spaces, meaning)) return false;
  const letters = shortForm.toLowerCase().match(/\p{L}/gu) ?? [];
  return new RegExp(`^${letters.join('.*')}`).test(wordsIn(meaning).join(' '));
}

/** The lines that say what a list's signs and short forms mean. One short form alone may be a thing. */
export function findLegend(spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] {
  const shortForms = lines.filter(({ text }) => spellsOutShortForm(spaces, text));
  return [...lines.filter(({ text }) => MEANING_OF_SIGN.test(text)), ...(shortForms.length > 1 ? shortForms : [])];
}
