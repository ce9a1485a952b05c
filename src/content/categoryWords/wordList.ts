/** Comma-separated phrases. One entry covers its singular and plural, written open, hyphenated or closed. */
export interface WordList {
  /** Offered as typing completions, so each makes sense alone as an item's name. */
  readonly names: string;
  /** Recognized but never offered: bare nouns, brands, rarer variants and exceptions to a shorter phrase. */
  readonly alsoKnown: string;
}

export const phrasesOf = (list: string): string[] => list.split(',').map((phrase) => phrase.trim());
