import { textOfListFile } from '../../domain/lists/listFile';
import { writeSpreadsheet } from '../../domain/lists/sharing/spreadsheet';
import { LIST_BYTES } from '../../domain/records/limits';
import { pickFile } from '../../services/pickedFile';
import { currentHome } from '../home';
import { exportText, problemWithFile } from './wholeHome';

/** Picks a note or a sheet. Changes nothing. */
export async function chooseListFile(): Promise<{ text?: string; problem?: string }> {
  try {
    const file = await pickFile('list', LIST_BYTES);
    return file ? { text: textOfListFile(file.name, file.bytes) } : {};
  } catch (error) {
    return { problem: problemWithFile(error) };
  }
}

export const exportSpreadsheet = () => exportText('items', writeSpreadsheet(currentHome()));
