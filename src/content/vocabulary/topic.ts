import type { BuiltInKey } from '../builtInCategories';

export type Season = 'winter' | 'summer' | 'holidays';

/**
 * Entries that share a category, a season and kinds. Each line of `entries` is one thing:
 *
 *     flashlight, torch, pocket torch; brands: Maglite; kinds: camping gear; for: power cut, blackout
 *
 * - Names come first, and all mean that same thing. One name covers its singular and plural, and its open, hyphenated
 *   and closed spellings. They are offered as completions, so write each as people would record it.
 * - A name belongs to one entry. Another entry may borrow it with a question mark, for "sometimes means this":
 *   `tablet?` among the names of pills. A borrowed name helps a search, but alone never says what an item is.
 * - `brands` are said in place of the thing. A brand belongs to the one entry that it is best known for.
 * - `kinds` are other entries, by any of their names, that this is a sort or a part of. Kinds of kinds follow.
 * - `for` are words for the need that it meets, as someone who has forgotten its name would put it.
 * - An entry with a name such as "camping gear" or "party supplies" is a theme: a "Camping mug" is of that kind too.
 *
 * A line that ends in a comma or a semicolon goes on in the next.
 */
export interface EntryGroup {
  /** Left out for things that belong to no built-in category, such as food, clothes and toys. */
  readonly category?: BuiltInKey;
  readonly season?: Season;
  /** For words that say where a thing is or what it is like, and so never what it is. */
  readonly role?: 'room' | 'description';
  /** Comma-separated kinds of every entry in the group. */
  readonly kinds?: string;
  readonly entries: string;
}

export type Topic = readonly EntryGroup[];
