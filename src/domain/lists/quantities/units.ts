import { singular } from '../../text/fold';
import { isAmong } from '../../vocabulary/lexicon';

export const PIECES = String.raw`(?:pcs?|nos|pieces|units?|ea|each|items?|left|total)\.?`;
export const ABOUT = String.raw`(?:[~≈]|about|around|approx\.?)`;
export const LENGTHS = String.raw`['"’”′″]|mm|cm|m|in|inch(?:es)?|ft|foot|feet|yards?|met(?:er|re)s?`;

/** What goods come in, unlike the "books" and "baskets" that may also count them. */
export const PACKAGING = /^(?:bag|box|bottle|can|carton|jar|pack|packet|pair|roll|tin|tub|tube)(?:e?s)?$/;

/** After a number, these make it a size: "12 inch ruler", "4 man tent". */
export const MEASURE = new RegExp(
  String.raw`^(?:${LENGTHS}|[mk]?g|[mc]?l|[kmgt]b|k|v|w|mah|oz|fl|lbs?|qt|gal|tsp|tbsp|wks?|dozen|` +
    String.raw`(?:gram|kilo|pound|ounce|lit(?:er|re)|gallon|quart|pint|volt|watt|amp|degree|hour|day|week|month|year)s?|` +
    String.raw`man|person|seater|season|speed|way|gang|port|pin|ply|tier|ring|hole|slice|piece|pack|cup|gauge|wick|prong)(?![\p{L}])`,
  'iu',
);

export const isUnitOfMeasure = (unit: string): boolean =>
  [unit, singular(unit)].some((each) => MEASURE.test(each)) && !isAmount(unit);

export const isAmount = (word = '') => isAmong('amounts', singular(word.toLowerCase()));
