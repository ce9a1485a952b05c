import { deleteRecords, followTargets } from '../records/links';
import type { Container } from '../records/schemas';
import { type Change, inTurn, requireRecord, type Snapshot } from '../records/snapshot';
import { putUnique, twinOf } from '../records/uniqueNames';
import { moveItems } from './items';

export const addContainer =
  (container: Container): Change =>
  (home) =>
    putUnique(home, 'containers', container);

export const renameContainer =
  (id: string, name: string): Change =>
  (home) =>
    putUnique(home, 'containers', { ...requireRecord(home, 'containers', id), name });

export const contentsOf = (home: Snapshot, id: string) => home.items.filter(({ containerId }) => containerId === id);

/** The container that this one would have to merge with in another space. */
export const namesakeIn = (home: Snapshot, container: Container, spaceId: string) =>
  twinOf(home, 'containers', { ...container, spaceId });

/** Moves a container with its contents inside. A name clash is refused unless `merge` is set. */
export const moveContainer =
  (id: string, spaceId: string, merge: boolean): Change =>
  (home, context) => {
    const container = requireRecord(home, 'containers', id);
    if (container.spaceId === spaceId) return home;
    const namesake = merge && namesakeIn(home, container, spaceId);
    if (!namesake) {
      const moved = { ...container, spaceId, movedAt: context.now, previousSpaceId: container.spaceId };
      return followTargets(putUnique(home, 'containers', moved));
    }
    const contents = contentsOf(home, id).map((item) => item.id);
    return inTurn([deleteRecords('containers', [id]), moveItems(contents, { spaceId, containerId: namesake.id })])(
      home,
      context,
    );
  };
