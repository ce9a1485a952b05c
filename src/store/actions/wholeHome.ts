import { fromFile, toIndentedJson } from '../../domain/document/format';
import { CAPACITY } from '../../domain/records/limits';
import { Refusal } from '../../domain/records/refusal';
import { NEW_HOME, type Snapshot } from '../../domain/records/snapshot';
import { NO_UNEXPORTED_WORK } from '../../domain/rules/unexportedWork';
import { dayOf } from '../../domain/text/dates';
import { offerFile, removeExports, removePickedCopies, saveToFolder } from '../../services/files';
import { tellOtherTabs } from '../../services/otherTabs';
import { pickFile } from '../../services/pickedFile';
import { setDeviceNote } from '../deviceNotes';
import { commit, currentHome, eraseNotesAndCopies } from '../home';
import { notify } from '../notices';

/** Room for a full home written out with wide indentation. */
const LARGEST_BACKUP = 2 * CAPACITY;

type Destination = (name: string, text: string) => Promise<unknown>;

const EXTENSIONS = { backup: 'json', damaged: 'json', items: 'csv' };

/** Says whether the file went out, as far as the app can tell. */
export async function exportText(
  kind: keyof typeof EXTENSIONS,
  text: string,
  send: Destination = offerFile,
): Promise<boolean> {
  try {
    return (await send(`home-organizer-${kind}-${dayOf(new Date())}.${EXTENSIONS[kind]}`, text)) !== false;
  } catch {
    notify('failure', 'Couldn’t export: the file could not be written or shared.');
    return false;
  }
}

async function exportBackupTo(send: Destination): Promise<boolean> {
  if (!(await exportText('backup', toIndentedJson(currentHome()), send))) return false;
  setDeviceNote('lastExportTime', Date.now());
  restartBackupReminder();
  return true;
}

export const exportBackup = () => exportBackupTo(offerFile);

export async function saveBackupToFolder(): Promise<void> {
  if (await exportBackupTo(saveToFolder)) notify('success', 'Backup saved');
}

export function restartBackupReminder(): void {
  setDeviceNote('unexportedWork', NO_UNEXPORTED_WORK);
  tellOtherTabs('changed');
}

export const exportRawText = (raw: string) => exportText('damaged', raw);

export const problemWithFile = (error: unknown) =>
  error instanceof Refusal ? error.message : 'The file could not be read.';

/** Picks a backup and checks all of it. Changes nothing. */
export async function chooseBackup(): Promise<{ home?: Snapshot; problem?: string }> {
  try {
    const file = await pickFile('backup', LARGEST_BACKUP);
    return file ? { home: fromFile(file.bytes) } : {};
  } catch (error) {
    return { problem: problemWithFile(error) };
  }
}

export async function replaceHome(home: Snapshot) {
  const outcome = await commit(() => home, { done: 'Backup imported', replacesAll: true });
  if (outcome.ok) restartBackupReminder();
  return outcome;
}

export const restoreHome = (home: Snapshot) => commit(() => home, { done: 'Your data is back', replacesAll: true });

export async function eraseHome() {
  const outcome = await commit(() => NEW_HOME, { replacesAll: true });
  if (!outcome.ok) return outcome;
  try {
    await eraseNotesAndCopies();
    removeExports();
    removePickedCopies();
    notify('success', 'All data erased');
  } catch {
    notify('failure', 'Your data is erased, but a copy on this device could not be removed. Erase again.');
  }
  return outcome;
}
