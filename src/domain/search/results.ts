import type { Item } from '../records/schemas';
import { withoutJoiners } from '../text/fold';
import { byName } from '../text/plainText';
import { thingOfKey } from '../vocabulary/lexicon';
import { hasDigit, isNumber } from '../vocabulary/parts';
import type { QueryFits } from './matches';
import type { Query, Word } from './query';
import { FIT, WEAKEST_RESULT } from './ranking';
import type { FoundPlace, SearchIndex } from './searchIndex';

// The bundler makes every use of an import a call, which the loops over all items cannot afford.
const { none, insideWord, mentionedThing, startOfName, inNamedPlace, wholeName } = FIT;
const weakestResult = WEAKEST_RESULT;

const GAPS = [' ', '-', "'"].map((gap) => gap.charCodeAt(0));

/** Whether a name is the text or starts with it, spaces, hyphens and apostrophes aside. */
function fitFromStart(name: string, compact: string): number {
  let matched = 0;
  for (let at = 0; at < name.length; at++) {
    const code = name.charCodeAt(at);
    if (code === compact.charCodeAt(matched)) matched++;
    else if (!GAPS.includes(code)) return matched === compact.length && matched > 0 ? startOfName : none;
  }
  return matched === compact.length ? wholeName : none;
}

/** The fit of the whole query at every position. */
function fitsOfQuery(index: SearchIndex, query: Query, queryFits: QueryFits): Uint8Array {
  const [first, ...others] = queryFits.map(({ fits }) => fits);
  const overall = first?.slice() ?? new Uint8Array();
  const asked = withoutJoiners(query.words.map(({ text }) => text).join(''));
  // "tooth brush" starts Toothbrush, but a single word that is only inside another starts nothing.
  const weakestAtStart = others.length > 0 ? insideWord : mentionedThing;
  for (let at = 0; at < overall.length; at++) {
    let fit = overall[at];
    if (!fit) continue;
    for (const fits of others) fit = Math.min(fit, fits[at] ?? none);
    if (fit >= weakestAtStart) {
      const name = index.names[at] ?? '';
      fit = Math.max(fit, fitFromStart(name, query.compact), asked === query.compact ? fit : fitFromStart(name, asked));
    }
    overall[at] = fit;
  }
  return overall;
}

/** The places that have all the words, with one at least in their own name: "loft box" gives boxes, "loft" does not. */
function rankPlaces(index: SearchIndex, queryFits: QueryFits, overall: Uint8Array) {
  const found: { place: FoundPlace; fit: number }[] = [];
  index.places.forEach((place, at) => {
    const position = index.items.length + at;
    const fit = overall[position];
    if (!fit || fit < weakestResult) return;
    if (queryFits.some(({ fits }) => (fits[position] ?? none) >= insideWord)) found.push({ place, fit });
  });
  // With a Box 1 to open, Box 12 would only push its contents down.
  const clear = found.filter(({ fit }) => fit > FIT.fragment);
  return (clear.length > 0 ? clear : found).sort((a, b) => b.fit - a.fit || byName(a.place, b.place));
}

const isNumberInAnyForm = ({ key }: Word) =>
  hasDigit(key) || thingOfKey(key)?.phrases.some((name) => isNumber(name.key));

/** Every place and item that has all the words, best first. */
export function rankResults(index: SearchIndex, query: Query, queryFits: QueryFits) {
  if (!queryFits.every(({ fitsAnywhere }) => fitsAnywhere)) return { places: [], items: [] };
  const overall = fitsOfQuery(index, query, queryFits);
  const places = rankPlaces(index, queryFits, overall);
  // A number picks out one place, even if its name has more words: "bin 3" for Blue bin 3.
  const namingFit = query.words.length > 1 && query.words.some(isNumberInAnyForm) ? FIT.besideName : wholeName;
  const namedPlaces = new Set<string | null>(places.filter(({ fit }) => fit >= namingFit).map(({ place }) => place.id));

  const itemsByFit: Item[][] = [];
  for (let at = 0; at < index.items.length; at++) {
    const ownFit = overall[at];
    const item = ownFit && ownFit >= weakestResult && index.items[at];
    if (!item) continue;
    const isInNamedPlace = namedPlaces.size > 0 && (namedPlaces.has(item.containerId) || namedPlaces.has(item.spaceId));
    (itemsByFit[isInNamedPlace ? Math.max(ownFit, inNamedPlace) : ownFit] ??= []).push(item);
  }
  return {
    places: places.map(({ place }) => place),
    items: itemsByFit.reduceRight((better, worse) => better.concat(worse), []),
  };
}
