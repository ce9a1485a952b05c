import { v5 as uuidFromName } from 'uuid';

const NAMESPACE = '5d1c7a52-3b0e-4f6a-9c41-7e2b8d90a6f3';

/** A UUID that is always the same for the same text. */
export const derivedId = (text: string): string => uuidFromName(new TextEncoder().encode(text), NAMESPACE);
