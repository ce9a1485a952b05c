import type { Item } from '../../records/schemas';
import type { Snapshot } from '../../records/snapshot';
import type { PlaceGroup } from '../../rules/placeGroups';
import { counted, quoted } from '../../text/plainText';
import { filledPlacesOf } from './filledPlaces';
import { TYPED_COUNT } from './readOutline';

/** A name that reads as a count is written with its own, even if that is one. */
const LIKE_A_QUANTITY = new RegExp(` ×\\d+$|${TYPED_COUNT.source}`);
const NEEDS_QUOTES = /^[•“]|›/;

const onOneLine = (text: string) => text.replace(/[\n\r\u2028\u2029]/g, ' ');

function linesOf({ space, container, items }: PlaceGroup): string[] {
  const spaceName = NEEDS_QUOTES.test(space.name) ? quoted(space.name.replaceAll('”', '””')) : space.name;
  return [
    '',
    container ? `${spaceName} › ${container.name}:` : `${spaceName}:`,
    ...items.map(({ name, quantity }) =>
      quantity > 1 || LIKE_A_QUANTITY.test(onOneLine(name)) ? `• ${name} ×${quantity}` : `• ${name}`,
    ),
  ];
}

/** Nothing in it rests on indentation or capitals, which messaging apps and label printers do not keep. */
export function writeOutline(home: Snapshot, title: string, items: readonly Item[]): string {
  const lines = filledPlacesOf(home, items).flatMap(linesOf);
  return [`${title} · ${counted(items.length, 'item')}`, ...lines].map(onOneLine).join('\n');
}
