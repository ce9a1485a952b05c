import { MEGABYTE } from '../../domain/records/limits';
import { MAIN_KEY } from './keyValueStorage';

/** Half of a browser's 5 MB, because a save holds the old and the new data for a moment. */
export const CAPACITY = 2.5 * MEGABYTE;

/** Calls back when another tab has saved. */
export function watchOtherWriters(listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent) => key === MAIN_KEY && listener();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
