import type { Corrections } from '../domain/lists/corrections';
import { type CorrectedList, recallCorrections, withListRemembered } from '../domain/lists/savedCorrections';
import { setDeviceNote, useDeviceNotes } from './deviceNotes';
import { currentHome } from './home';

const correctedLists = () => useDeviceNotes.getState().correctedLists ?? [];

export function rememberList(list: CorrectedList): void {
  const lists = withListRemembered(correctedLists(), list);
  setDeviceNote('correctedLists', lists.length > 0 ? lists : undefined);
}

export const correctionsSavedWith = (text: string): Corrections =>
  recallCorrections(currentHome().spaces, correctedLists(), text);
