import { LIMITS, LIST_BYTES, MEGABYTE } from '../records/limits';
import { Refusal } from '../records/refusal';
import { byteLengthOf, formatNumber } from '../text/plainText';

const tooLong = (most: string) => new Refusal(`A list can be at most ${most}. Add it in parts.`);

export function refuseTooManyBytes(text: string): void {
  if (text.length > LIST_BYTES || byteLengthOf(text) > LIST_BYTES) throw tooLong(`${LIST_BYTES / MEGABYTE} MB`);
}

export function refuseTooManyLines(count: number): void {
  if (count > LIMITS.listLines) throw tooLong(`${formatNumber(LIMITS.listLines)} lines`);
}
