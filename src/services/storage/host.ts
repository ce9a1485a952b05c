import { MEGABYTE } from '../../domain/records/limits';

export const CAPACITY = 16 * MEGABYTE;

/** A phone runs one copy of the app. */
export const watchOtherWriters = null as ((listener: () => void) => () => void) | null;
