import { holdsForMost, mentionsThing } from '../wording';
import type { Cells, Meaning } from './labels';

const MAKER = /\b(?:brand|maker?|manufacturer)$/i;
const MODEL = /\bmodel(?: name)?$/i;
const COLOR = /^colou?r(?:way)?$/i;

const isWritten = (values: Cells = []) => holdsForMost(values, (value) => /\p{L}/u.test(value));

const varietyOf = (values: Cells = []) => new Set(values).size / values.length;

/**
 * The columns that make up a name where no label says so: the description, or else the free column with the most known
 * things. A maker and model, or a color, join it to tell one "Shirt" from another.
 */
export function findNameColumns(
  labels: Cells,
  meanings: readonly (Meaning | undefined)[],
  samples: readonly Cells[],
): number[] {
  const height = Math.max(...samples.map(({ length }) => length));
  const isFilled = (values: Cells = []) => values.length >= height / 2;
  const labelled = (pattern: RegExp) => labels.findIndex((label, at) => pattern.test(label) && isFilled(samples[at]));
  const description = labelled(/desc/i);
  if (description >= 0) return [description];

  const scores = samples.map((values, at) => {
    if (!isWritten(values) || !isFilled(values)) return -2;
    return meanings[at] ? -1 : 2 * Number(holdsForMost(values, mentionsThing)) + Number(varietyOf(values) > 0.5);
  });
  const best = scores.indexOf(Math.max(...scores));
  const namesThings = (scores[best] ?? 0) >= 2;
  const [maker, model] = [labelled(MAKER), labelled(MODEL)];
  const isToldApart = varietyOf(samples[best]) > 0.5;
  if (namesThings && isToldApart) return [best];
  const columns = isWritten(samples[model])
    ? [maker, model, namesThings ? best : -1]
    : [best, isToldApart ? -1 : labelled(COLOR)];
  return columns.filter((at) => at >= 0);
}
