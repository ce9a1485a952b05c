import { beforeEach, expect, it } from 'vitest';

import { deviceWith } from '../../tests/support/devices';
import { filled, homeOf, item } from '../../tests/support/homes';
import { memoryStorage } from '../../tests/support/memoryStorage';
import { NEW_HOME } from '../domain/records/snapshot';
import { ChangedElsewhere } from '../services/storage/storage';
import { deleteItems, flagItems, moveItems, saveItem } from './actions/items';
import { addContainer, addStarterSpaces } from './actions/spaces';
import { commit, currentHome, followOtherTab, openHome, reloadHome, useHomeState } from './home';
import { useNotices } from './notices';

const HOME = homeOf(['Tape']);
const add = (name, more) => saveItem(name, filled(item(name, 'Room', more)));
const names = (home) => home.items.map(({ name }) => name);
const notices = useNotices.getState;

let storage;
beforeEach(async () => {
  await openHome(deviceWith((storage = memoryStorage(HOME))));
  useNotices.setState({ success: null, failure: null });
});

it('shows a change at once, and its toast only after the write', async () => {
  const saving = add('Glue');
  expect([names(currentHome()), storage.writes, notices().success]).toEqual([['Tape', 'Glue'], 0, null]);
  await saving;
  expect([storage.writes, notices().success.text]).toEqual([1, 'Saved “Glue”']);
});

it('restores the previous state and reports a failed write', async () => {
  storage.failNextWrite();
  expect(await add('Glue')).toEqual({ ok: false });
  expect(currentHome()).toEqual(HOME);
  expect(notices()).toMatchObject({ success: null, failure: { text: expect.stringContaining('Couldn’t save') } });
});

it('takes out only the failed change when others are queued behind it, and keeps its error on show', async () => {
  storage.failNextWrite();
  const outcomes = await Promise.all([add('Glue'), add('String'), add('Pins')]);
  expect(outcomes.map(({ ok }) => ok)).toEqual([false, true, true]);
  expect(names(currentHome())).toEqual(['Tape', 'String', 'Pins']);
  expect(await storage.load()).toEqual(currentHome());
  expect(notices().failure.text).toContain('Couldn’t save');
});

it('replaces the error once a later try succeeds', async () => {
  storage.failNextWrite();
  await add('Glue');
  await add('Glue');
  expect(notices()).toMatchObject({ failure: null, success: { text: 'Saved “Glue”' } });
});

it('leaves no link to a record whose write failed', async () => {
  storage.failNextWrite();
  await Promise.all([addContainer({ id: 'box', spaceId: 'Room', name: 'Box' }), add('Glue', { containerId: 'box' })]);
  expect((await storage.load()).items[1]).toMatchObject({ name: 'Glue', containerId: null });
});

it('returns field errors to the form, with no toast and no write', async () => {
  expect(await add('')).toMatchObject({ ok: false, errors: { name: 'Name is required' } });
  expect([storage.writes, notices().failure]).toEqual([0, null]);
});

it('keeps the offer to undo through a later save and a failed undo', async () => {
  await deleteItems(['item-0']);
  await add('Glue');
  storage.failNextWrite();
  await notices().offer.undo();
  expect(names(currentHome())).toEqual(['Glue']);
  await notices().offer.undo();
  expect([names(currentHome()), notices().offer]).toEqual([['Glue', 'Tape'], null]);
});

it('drops the offer to undo when everything is replaced', async () => {
  await deleteItems(['item-0']);
  await commit(() => NEW_HOME, { replacesAll: true });
  expect(notices().offer).toBeNull();
});

it('applies a change on top of what another tab saved', async () => {
  const { save } = storage;
  storage.save = async () => {
    storage.save = save;
    await save(homeOf(['Tape', 'From the other tab']));
    throw new ChangedElsewhere();
  };
  await add('Glue');
  expect(names(await storage.load())).toEqual(['Tape', 'From the other tab', 'Glue']);
});

it('never writes over data that could not be read, unless told to replace it', async () => {
  storage.text = '{"version":1,"spa';
  await reloadHome();
  expect([useHomeState.getState().status, (await add('Glue')).ok, storage.writes]).toEqual(['unreadable', false, 0]);
  await commit(() => NEW_HOME, { replacesAll: true });
  expect([useHomeState.getState().status, await storage.load()]).toEqual(['ready', NEW_HOME]);
});

it('takes a save that changes nothing for no change, and leaves the offer to undo', async () => {
  await add('Glue');
  await deleteItems(['Glue']);
  const [tape] = currentHome().items;
  await saveItem(tape.id, { from: tape, to: { ...tape, name: 'Tape ' } });
  await moveItems({ ids: [tape.id], to: tape });
  await flagItems([tape.id], false);
  expect([storage.writes, notices().offer.text]).toEqual([2, 'Deleted “Glue”']);
});

it('keeps the offer to undo through another tab’s save, and that save through the undo', async () => {
  await deleteItems(['item-0']);
  await storage.save({ ...HOME, items: [item('Pins', 'Room')] });
  await followOtherTab('changed');
  await notices().offer.undo();
  expect(names(await storage.load())).toEqual(['Pins', 'Tape']);
});

it('keeps the ids and the time of a queued change when it is applied again', async () => {
  storage.failNextWrite();
  const saving = Promise.all([add('Glue'), addStarterSpaces()]);
  const shown = currentHome().spaces;
  await saving;
  expect(currentHome().spaces).not.toBe(shown);
  expect((await storage.load()).spaces).toEqual(shown);
  expect(shown).toHaveLength(9);
});
