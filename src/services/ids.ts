import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. `randomUUID` is not used because browsers withhold it from pages served over plain HTTP. */
export function newId(): string {
  const random = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, at: number) => {
    const digit = (random[at] ?? 0) & 15;
    return (slot === 'x' ? digit : (digit & 3) | 8).toString(16);
  });
}
