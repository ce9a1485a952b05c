import type { Container } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { thingCalled } from '../vocabulary/lexicon';
import { mentionsAnyHolder } from './containerNames';
import { containersSpelled, hasItemCalled } from './containersOfHome';
import type { DefaultPlace } from './draftRecords';
import { type Entry, isHeading, RANKS, withLeftOut } from './entry';
import { splitAtHeadings } from './notes/sections';
import { mayBeRoom, namesOneThing, spacesMeantBy, spaceSpelled } from './placeNames';
import { namesAnyKind } from './wording';

const LINES_THAT_SHOW_CONTENTS = 2;

const isBareItem = ({ role, rank, place, quantity, isExact }: Entry) =>
  role === 'item' && rank === RANKS.plain && !place && !quantity && !isExact;

/** A "Dresser" may just be the first of the furniture, where nobody lists a "Winter box" as a thing. */
const isOnlyPlace = ({ name }: Container) => mentionsAnyHolder(name) && !thingCalled(name);

/** A bare line that names one of the home's containers heads the lines beneath it, unless it may be one more thing. */
function withOwnContainersAsHeadings(
  home: Snapshot,
  chosen: DefaultPlace,
  entries: readonly Entry[],
): readonly Entry[] {
  if (home.containers.length === 0) return entries;
  const containersCalled = ({ text }: Entry) =>
    containersSpelled(home, text).filter(({ id }) => !chosen.containerId || id === chosen.containerId);

  function readSection(lines: readonly Entry[], spaceId: string): Entry[] {
    let hasHeading = false;
    return lines.map((entry, at) => {
      const namesakes = isBareItem(entry) && !entry.memo ? containersCalled(entry) : [];
      const [above, next] = [lines[at - 1], lines[at + 1]];
      const standsAboveItem = above?.line !== entry.line && next?.line === entry.line + 1 && isBareItem(next);
      if (
        namesakes.length === 0 ||
        !standsAboveItem ||
        containersCalled(next).length > 0 ||
        hasItemCalled(home, entry.text)
      )
        return entry;
      const mayOpen = hasHeading || above?.line !== entry.line - 1 || above.role !== 'item';
      const following = lines.slice(at + 1, at + 1 + (mayOpen ? LINES_THAT_SHOW_CONTENTS : 1));
      const heads =
        !namesAnyKind(next.text, 'furniture') &&
        namesakes.some(
          (own) =>
            (!spaceId || own.spaceId === spaceId) &&
            ((mayOpen && isOnlyPlace(own)) || following.some(({ text }) => hasItemCalled(home, text, own))),
        );
      hasHeading ||= heads;
      return heads ? { ...entry, role: 'container' } : entry;
    });
  }

  let spaceId = chosen.spaceId;
  return splitAtHeadings(entries).flatMap(({ heading, lines }) => {
    if (!heading) return readSection(lines, spaceId);
    if (heading.role !== 'space') return [heading, ...lines];
    const name = heading.place?.names[0] ?? heading.text;
    spaceId = (spaceSpelled(home.spaces, name) ?? spacesMeantBy(home.spaces, name)[0])?.id ?? name;
    return [heading, ...readSection(lines, spaceId)];
  });
}

/** Above a list for one container, a lone heading that names no place and no one thing is its title. */
function withTitleOfContainerLeftOut(home: Snapshot, entries: readonly Entry[]): readonly Entry[] {
  const [title, another] = entries.filter(isHeading);
  if (title?.role !== 'container' || another || title !== entries.find(({ role }) => role !== 'leftOut'))
    return entries;
  const { text } = title;
  const isOwn = containersSpelled(home, text).length > 0;
  const isPlaceOrThing = isOwn || /\d/.test(text) || mentionsAnyHolder(text) || mayBeRoom(text) || namesOneThing(text);
  return isPlaceOrThing ? entries : withLeftOut(entries, [title]);
}

/** What only the home's own containers, and the one that the list was opened from, show about its headings. */
export function withHeadingsReadInHome(
  home: Snapshot,
  chosen: DefaultPlace,
  entries: readonly Entry[],
): readonly Entry[] {
  const read = withOwnContainersAsHeadings(home, chosen, entries);
  return chosen.containerId ? withTitleOfContainerLeftOut(home, read) : read;
}
