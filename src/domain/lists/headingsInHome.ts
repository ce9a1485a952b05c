import { groupBy } from '../records/recordLists';
import type { Container } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { itemsByContainer } from '../rules/placeGroups';
import { nameKey } from '../text/plainText';
import { thingCalled } from '../vocabulary/lexicon';
import { mentionsContainerOrSpot, namesContainerOrAnyBox } from './containerNames';
import type { DefaultPlace } from './draftRecords';
import { type Entry, isHeading, RANKS } from './entry';
import { splitAtHeadings } from './notes/sections';
import { spacesMeantBy, spaceSpelled } from './placeNames';
import { spellingKeyOf } from './placeSpelling';
import { namesAnyKind } from './wording';

const LINES_THAT_SHOW_CONTENTS = 10;

const isPlainItem = ({ role, place, quantity, isExact }: Entry) => role === 'item' && !place && !quantity && !isExact;

/** A plain line that names one of the home's containers heads the lines beneath it, unless it may be one more thing. */
function withOwnContainersAsHeadings(
  home: Snapshot,
  chosen: DefaultPlace,
  entries: readonly Entry[],
): readonly Entry[] {
  const containers = groupBy(home.containers, ({ name }) => spellingKeyOf(name));
  const namesakesOf = (entry: Entry) => (isPlainItem(entry) && containers.get(spellingKeyOf(entry.text))) || [];
  if (!entries.some((entry) => namesakesOf(entry).length > 0)) return entries;
  const itemNames = new Set(home.items.map(({ name }) => nameKey(name)));

  function holdsFollowing({ id, name }: Container, following: readonly Entry[], isFirst: boolean): boolean {
    const listed = new Set(following.map(({ text }) => nameKey(text)));
    if (
      itemsByContainer(home.items)
        .get(id)
        ?.some((item) => listed.has(nameKey(item.name)))
    )
      return true;
    if (!mentionsContainerOrSpot(name) && !namesContainerOrAnyBox(name)) return false;
    // A "Dresser" may just be the first of the furniture, and a "Toolbox" stand among the tools.
    return !thingCalled(name) || (isFirst && !following.some(({ text }) => namesAnyKind(text, 'furniture')));
  }

  let spaceId = chosen.spaceId;
  return splitAtHeadings(entries).flatMap(({ heading, lines }) => {
    if (heading?.role === 'space') {
      const name = heading.place?.names[0] ?? heading.text;
      spaceId = (spaceSpelled(home.spaces, name) ?? spacesMeantBy(home.spaces, name)[0])?.id ?? name;
    }
    const read = lines.map((entry, at): Entry => {
      const own = namesakesOf(entry).filter((container) => !spaceId || container.spaceId === spaceId);
      const following = own.length > 0 ? lines.slice(at + 1, at + 1 + LINES_THAT_SHOW_CONTENTS) : [];
      const [next] = following;
      const isAlone = lines[at - 1]?.line !== entry.line && next?.line === entry.line + 1 && isPlainItem(next);
      const heads =
        isAlone &&
        !entry.memo &&
        !itemNames.has(nameKey(entry.text)) &&
        own.some((each) => holdsFollowing(each, following, at === 0));
      return heads ? { ...entry, role: 'container', rank: RANKS.plain } : entry;
    });
    return heading ? [heading, ...read] : read;
  });
}

/** A list for one container may have a title or topics. They only sort what goes in it, unless one is a place. */
function withTopicsLeftOut(home: Snapshot, entries: readonly Entry[]): readonly Entry[] {
  const ownNames = new Set(home.containers.map(({ name }) => spellingKeyOf(name)));
  const isPlace = ({ role, text }: Entry) =>
    role === 'space' ||
    /\d/.test(text) ||
    mentionsContainerOrSpot(text) ||
    namesContainerOrAnyBox(text) ||
    ownNames.has(spellingKeyOf(text));
  if (entries.filter(isHeading).some(isPlace)) return entries;
  return entries.map((entry) => (isHeading(entry) ? { ...entry, role: 'leftOut' } : entry));
}

/** What only the home's own containers, and the one that the list was opened from, show about its headings. */
export function withHeadingsReadInHome(
  home: Snapshot,
  chosen: DefaultPlace,
  entries: readonly Entry[],
): readonly Entry[] {
  const read = withOwnContainersAsHeadings(home, chosen, entries);
  return chosen.containerId ? withTopicsLeftOut(home, read) : read;
}
