import type { Space } from '../../records/schemas';
import { mayBePlace } from '../placePaths';
import { mentionsThing } from '../wording';
import type { NoteLine } from './noteLines';

/** A sign has been taken for a bullet, and leaves nothing before the "=". */
const SHORT_FORM_AND_MEANING = /^(\p{Lu}[\p{Lu}&/]{1,4} )?= (\p{L}.{2,80})$/u;

/** "★ = fragile" and several like "RF = rangefinder", unlike "TV = broken" and "XM = Xmas lights". */
export function findLegend(spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] {
  const legend = lines.flatMap((line) => {
    const [, shortForm = '', meaning] = SHORT_FORM_AND_MEANING.exec(line.text) ?? [];
    const explains = meaning && ![shortForm, meaning].some(mentionsThing) && !mayBePlace(spaces, meaning);
    return explains ? { line, shortForm } : [];
  });
  return legend.flatMap(({ line, shortForm }) => (!shortForm || legend.length > 1 ? line : []));
}
