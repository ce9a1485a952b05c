import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

/** `randomUUID` is not used because browsers withhold it from pages served over plain HTTP. */
export const newId = (): string => uuid({ random: getRandomValues(new Uint8Array(16)) });
