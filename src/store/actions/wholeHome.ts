import { fromFile, toJson } from '../../domain/document/format';
import { Refusal } from '../../domain/records/refusal';
import { NEW_HOME, type Snapshot } from '../../domain/records/snapshot';
import { dayOf } from '../../domain/text/dates';
import { offerFile, removeExports, removePickedCopies } from '../../services/files';
import { pickFile } from '../../services/pickedFile';
import { commit, currentHome } from '../home';
import { notify } from '../notices';

async function exportText(kind: string, text: string): Promise<void> {
  try {
    await offerFile(`home-organizer-${kind}-${dayOf(new Date())}.json`, text);
  } catch {
    notify('failure', 'Couldn’t export: the file could not be written or shared.');
  }
}

export const exportBackup = () => exportText('backup', toJson(currentHome(), 2));

export const exportRawText = (raw: string) => exportText('damaged', raw);

/** Picks a backup and checks all of it. Changes nothing. */
export async function chooseBackup(): Promise<{ home?: Snapshot; problem?: string }> {
  try {
    const bytes = await pickFile();
    return bytes ? { home: fromFile(bytes) } : {};
  } catch (error) {
    return { problem: error instanceof Refusal ? error.message : 'The file could not be read.' };
  }
}

export const replaceHome = (home: Snapshot) => commit(() => home, { done: 'Backup imported', replacesAll: true });

export async function eraseHome() {
  const outcome = await commit(() => NEW_HOME, { done: 'All data erased', replacesAll: true });
  try {
    if (outcome.ok) [removeExports, removePickedCopies].forEach((remove) => remove());
  } catch {
    notify('failure', 'Your data is erased, but a cached backup could not be removed. Erase again.');
  }
  return outcome;
}
