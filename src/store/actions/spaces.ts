import type { Edit } from '../../domain/records/formEdits';
import { deleteRecords } from '../../domain/records/links';
import type { Container, Space } from '../../domain/records/schemas';
import * as containers from '../../domain/rules/containers';
import * as spaces from '../../domain/rules/spaces';
import { quoted } from '../../domain/text/plainText';
import { commit } from '../home';

export const addStarterSpaces = () => commit(spaces.addStarterSpaces);

export const saveSpace = (id: string, edit: Edit<spaces.SpaceFields>, beforeId?: string) =>
  commit(spaces.saveSpace(id, edit, beforeId), { done: `Saved ${quoted(edit.to.name.trim())}`, form: true });

export const resizeSpace = (id: string, width: Space['width']) => commit(spaces.resizeSpace(id, width));

export const reorderSpaces = (ids: readonly string[]) => commit(spaces.reorderSpaces(ids));

export const deleteSpace = (space: Space, fate: spaces.ItemsFate) =>
  commit(spaces.deleteSpace(space.id, fate), { done: `Deleted ${quoted(space.name)}`, undoable: true });

export const addContainer = (container: Container) => commit(containers.addContainer(container), { form: true });

export const renameContainer = (id: string, name: string) =>
  commit(containers.renameContainer(id, name), { form: true });

export const moveContainer = (container: Container, space: Space, merge: boolean) =>
  commit(containers.moveContainer(container.id, space.id, merge), {
    done: `Moved ${quoted(container.name)} to ${space.name}`,
    undoable: true,
  });

export const deleteContainer = (container: Container) =>
  commit(deleteRecords('containers', [container.id]), { done: `Deleted ${quoted(container.name)}`, undoable: true });
