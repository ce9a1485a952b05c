import { fromJson, toJson } from '../../domain/document/format';
import { CAPACITY, MEGABYTE } from '../../domain/records/limits';
import { Refusal } from '../../domain/records/refusal';
import type { Snapshot } from '../../domain/records/snapshot';
import { byteLengthOf } from '../../domain/text/plainText';
import { isStorageFull, UnreadableData } from './storage';

export function parseStoredText(text: string): Snapshot {
  try {
    return fromJson(text);
  } catch (error) {
    throw error instanceof Refusal ? new UnreadableData(error.message, text) : error;
  }
}

/** The home in a text that may be cut off or damaged, if it is whole. */
export function salvage(text: string): Snapshot | undefined {
  try {
    return fromJson(text);
  } catch {
    return undefined;
  }
}

/** A UTF-16 unit takes at most three bytes, so most texts are known to fit without being encoded. */
export const exceedsBytes = (text: string, limit: number): boolean =>
  text.length * 3 > limit && byteLengthOf(text) > limit;

/** The text to store for a home. Growth past the capacity is refused, and shrinking never is. */
export function textToStore(home: Snapshot, storedText: string, capacity = CAPACITY): string {
  const text = toJson(home);
  if (exceedsBytes(text, capacity) && exceedsBytes(text, byteLengthOf(storedText))) {
    throw new Refusal(
      `There is no room for this: the app holds up to ${capacity / MEGABYTE} MB. Delete something first.`,
    );
  }
  return text;
}

/** A save holds the old and the new text for a moment. That must not keep anyone from deleting their way out. */
export const isFullButShrinking = (error: unknown, text: string, storedText: string): boolean =>
  isStorageFull(error) && text.length < storedText.length;
