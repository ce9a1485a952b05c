import { SPACE_ICONS } from '../../content/spaceIcons';
import { allKindsOf, thingCalled } from '../vocabulary/lexicon';
import { readName } from '../vocabulary/readName';

/** The icon that a space's name suggests, going by its last word that means anything. */
export function guessSpaceIcon(name: string): string {
  const meanings = [...readName(name).parts]
    .reverse()
    .flatMap(({ owner, senses }) => (owner ? [owner, ...senses] : senses));
  const icons = meanings
    .flatMap((thing) => [...allKindsOf(thing)])
    .flatMap((kind) => SPACE_ICONS.filter(({ suits }) => suits.some((each) => thingCalled(each) === kind)));
  return (icons[0] ?? SPACE_ICONS[0]).key;
}
