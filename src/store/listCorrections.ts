import type { Corrections } from '../domain/lists/corrections';
import type { ListForm } from '../domain/lists/preview';
import { recallCorrections, withCorrectionsSaved } from '../domain/lists/savedCorrections';
import { setDeviceNote, useDeviceNotes } from './deviceNotes';

const savedCorrections = () => useDeviceNotes.getState().listCorrections ?? [];

export function keepCorrectionsOf(list: ListForm): void {
  const saved = withCorrectionsSaved(savedCorrections(), list);
  setDeviceNote('listCorrections', saved.length > 0 ? saved : undefined);
}

export const earlierCorrectionsOf = (list: ListForm): Corrections | undefined =>
  recallCorrections(savedCorrections(), list);
