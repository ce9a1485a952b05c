import { guessSpaceIcon } from '../floorPlan/iconGuess';
import { getOrCreate } from '../memoize';
import { LIMITS } from '../records/limits';
import { byId } from '../records/recordLists';
import { type Category, type Container, SCHEMAS } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { uniqueKey } from '../records/uniqueNames';
import { freshColor } from '../rules/categories';
import type { Place } from '../rules/items';
import type { ListedSpace } from '../rules/lists';
import { containersBySpace } from '../rules/placeGroups';
import { lengthOf, nameKey } from '../text/plainText';
import { containersBySpelling } from './containersOfHome';
import type { NamedPlace } from './entry';
import { splitOverflow } from './itemFields';
import { spaceCalled, spacesMeantBy, spaceSpelled } from './placeNames';
import { spellingKeyInRoom, spellingKeyOf } from './placeSpelling';
import { isInCapitals, readOpening } from './wording';

/** Where the items go that the list gives no place. In a home with no spaces, the user may type a `spaceName`. */
export type DefaultPlace = Place & { spaceName: string };

export const NO_CHOSEN_PLACE: DefaultPlace = { spaceId: '', containerId: null, spaceName: '' };

export const defaultSpaceName = ({ spaceName }: DefaultPlace): string => spaceName || 'Storage';

export const isSpaceChosen = ({ spaceId, spaceName }: DefaultPlace): boolean => !!(spaceId || spaceName);

/** The spelling keys of the containers in the space that takes what has no other. These stay there when listed again. */
export function containersInDefaultSpace(home: Snapshot, chosen: DefaultPlace): ReadonlySet<string> {
  const space = spaceCalled(home.spaces, defaultSpaceName(chosen));
  const inSpace = space && containersBySpace(home.containers).get(space.id);
  return new Set(inSpace?.map(({ name }) => spellingKeyOf(name)));
}

export const problemWithSpaceName = (name: string): string | undefined =>
  SCHEMAS.spaces.shape.name.safeParse(nameKey(name) && name).error?.issues[0]?.message;

export interface FoundPlace {
  space: ListedSpace;
  container: Container | undefined;
  /** The place as the list wrote it, if that was too long to be its name. */
  fullName?: string;
}

/** Capitals mark a heading and are no part of its name. Short words may be initials: "WC", "DIY BOX". */
function withoutShouting(name: string): string {
  if (!isInCapitals(name) || name.length > LIMITS.itemName) return name;
  const initials = readOpening(name).parts.flatMap(({ written }) => written.match(/\p{Lu}{2,}/gu) ?? []);
  const lowered = name.replace(/[\p{L}\d'’]{2,}/gu, (word) =>
    initials.includes(word) || /\d|\p{Ll}|^[B-DF-HJ-NP-TV-XZ]+$/u.test(word) ? word : word.toLowerCase(),
  );
  const calm = name.charAt(0) + lowered.slice(1);
  return nameKey(calm) === nameKey(name) ? calm : name;
}

/** The app has no containers inside containers, so they share a name, from as far out as fits. */
function containerNameOf(names: readonly string[]): string {
  let sharedName = splitOverflow(names.at(-1) ?? '', LIMITS.containerName)[0];
  for (const outer of names.slice(0, -1).reverse()) {
    if (lengthOf(`${outer} › ${sharedName}`) > LIMITS.containerName) break;
    sharedName = `${outer} › ${sharedName}`;
  }
  return sharedName;
}

/** Finds the home's places and categories by the names in a list, and drafts those that it lacks. */
export function createDrafts(home: Snapshot, defaultPlace: DefaultPlace, listed: readonly NamedPlace[]) {
  const listedSpaceNames = new Set(listed.flatMap(({ space }) => space ?? []));
  const nested = new Set(listed.flatMap(({ containers }) => containers.flatMap((name) => name.split(' › ')).slice(1)));
  const nestedInList = new Set([...nested].map(spellingKeyOf));
  const drafts = { spaces: [] as ListedSpace[], containers: [] as Container[], categories: [] as Category[] };
  const spaces = new Map<string, ListedSpace>();
  const containers = new Map(home.containers.map((container) => [uniqueKey(container), container]));
  const categories = new Map(home.categories.map((category) => [nameKey(category.name), category]));
  const spellingsBySpace = new Map<string, Map<string, Container>>();
  const spacesBySpelling = new Map<string, ListedSpace>();
  // A list with both "Living room" and "Family room" means two rooms.
  const takenSpaces = new Set<ListedSpace | undefined>(
    [...listedSpaceNames].map((name) => spaceSpelled(home.spaces, name)),
  );

  const drafted = <T>(list: T[], record: T): T => (list.push(record), record);

  const draftSpace = (name: string) =>
    drafted(drafts.spaces, { id: `space/${nameKey(name)}`, name, icon: guessSpaceIcon(name) });

  const findSpaceMeant = (name: string) =>
    getOrCreate(
      spacesBySpelling,
      spellingKeyOf(name),
      () =>
        spaceSpelled(home.spaces, name) ??
        spacesMeantBy(home.spaces, name).find((space) => !takenSpaces.has(space)) ??
        draftSpace(name),
    );

  const findSpace = (name: string, isExact = false) =>
    getOrCreate(spaces, nameKey(name), () => {
      const space = spaceCalled(home.spaces, name) ?? (isExact ? draftSpace(name) : findSpaceMeant(name));
      takenSpaces.add(space);
      return space;
    });

  function findContainer(space: ListedSpace, name: string, isExact = false): Container {
    const container = { id: `container/${drafts.containers.length}`, spaceId: space.id, name };
    const draft = () => drafted(drafts.containers, container);
    return getOrCreate(containers, uniqueKey(container), () => {
      if (isExact) return draft();
      const inSpace = getOrCreate(spellingsBySpace, space.id, () => containersBySpelling(home, space, nestedInList));
      return getOrCreate(inSpace, spellingKeyInRoom(space.name, name), draft);
    });
  }

  function findPlace(named: NamedPlace): FoundPlace {
    const tidy = (name: string) => (named.isExact ? name : withoutShouting(name));
    const [spaceName, spaceOverflow] = splitOverflow(tidy(named.space ?? ''), LIMITS.spaceName);
    const containerNames = named.containers.map(tidy);
    const containerName = containerNameOf(containerNames);
    const isShortened = spaceOverflow !== '' || containerName !== containerNames.join(' › ');
    const fullName = isShortened ? [named.space ?? [], named.containers].flat().join(' › ') : undefined;
    const hasSpace = nameKey(spaceName) !== '';
    const space = hasSpace
      ? findSpace(spaceName, named.isExact)
      : (byId(home.spaces).get(named.spaceId ?? defaultPlace.spaceId) ??
        findSpace(defaultSpaceName(defaultPlace), true));
    if (nameKey(containerName))
      return { space, container: findContainer(space, containerName, named.isExact), fullName };
    return { space, container: byId(home.containers).get((!hasSpace && defaultPlace.containerId) || ''), fullName };
  }

  /** Only the app's own spreadsheet makes categories: in other sheets that column may have one for every row. */
  function findCategory(name: string, mayDraft = false): Category | undefined {
    const key = nameKey(name);
    if (!mayDraft || !key || lengthOf(name) > LIMITS.categoryName) return categories.get(key);
    return getOrCreate(categories, key, () => {
      const color = freshColor([...home.categories, ...drafts.categories.slice(0, 10)]);
      return drafted(drafts.categories, { id: `category/${key}`, name, color });
    });
  }

  return { drafts, findPlace, findCategory };
}
