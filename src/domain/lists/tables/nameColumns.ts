import { endsInPlural, holdsForMost, mentionsThing, namesThing } from '../wording';
import type { Cells, Meaning } from './labels';

const MAKER = /\b(?:brand|maker?|manufacturer|producer)$/i;
const MODEL = /\bmodel(?: name)?$|^part (?:no\.?|number|#)$/i;
const CODE = /\b(?:id|sku|code|path|url|link|image|photo)$/i;
const COLOR = /^colou?r(?:way)?$/i;

/** How much each sign speaks for a column's holding the names. */
const SCORES = { noText: -2, otherMeaning: -1, varied: 0.5, knownThings: 1, variedUnderThing: 2 };

const isWritten = (values: Cells = []) => holdsForMost(values, (value) => /\p{L}/u.test(value));

const isToldApart = (values: Cells = []) => new Set(values).size > values.length / 2;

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
  const [maker, model] = [labelled(MAKER), labelled(MODEL)];
  if (description >= 0) return model === 0 ? [model, description] : [description];

  const holdsThings = (at: number) => holdsForMost(samples[at] ?? [], mentionsThing);
  const scores = samples.map((values, at) => {
    if (!isWritten(values) || !isFilled(values)) return SCORES.noText;
    if (meanings[at] || CODE.test(labels[at] ?? '')) return SCORES.otherMeaning;
    // "Wine" is over the wines, where "Grapes" is over something that they have.
    const label = (labels[at] ?? '').replace(/ name$/i, '');
    const isLabelledAsThing = namesThing(label) && !endsInPlural(label) && !/ type$/i.test(label);
    const forVariety = isLabelledAsThing ? SCORES.variedUnderThing : SCORES.varied;
    return (holdsThings(at) ? SCORES.knownThings : 0) + (isToldApart(values) ? forVariety : 0);
  });
  const best = scores.indexOf(Math.max(...scores));
  if (holdsThings(best) && isToldApart(samples[best]) && (model < 0 || model > best)) return [best];
  const columns = isWritten(samples[model])
    ? [maker, model, holdsThings(best) ? best : -1]
    : [best, isToldApart(samples[best]) ? maker : labelled(COLOR)];
  return columns.filter((at) => at >= 0);
}
