import { TOPICS } from '../../content/vocabulary';
import { GRAMMAR } from '../../content/vocabulary/grammar';
import type { EntryGroup } from '../../content/vocabulary/topic';
import { getOrCreate, memoizeByObject, memoizeByString } from '../memoize';
import { fold, letterMaskOf, singular, wordsOf } from '../text/fold';
import { type Entry, isBorrowed, parseEntries } from './entries';

export interface Thing extends Pick<EntryGroup, 'category' | 'season' | 'role'> {
  name: string;
  /** Whether whatever is named with it is of its kind: "Camping mug", "Christmas jumper". */
  isTheme: boolean;
  /** Its names and brands, the borrowed ones too. */
  phrases: Phrase[];
  /** What it is directly a sort of, and what is directly a sort of it. */
  kinds: Thing[];
  members: Thing[];
}

/** A known word or run of words, with all that it can mean. */
export interface Phrase {
  key: string;
  letters: number;
  /** As the vocabulary writes it. */
  written: string;
  /** The thing that it names for certain. */
  owner: Thing | undefined;
  isBrand: boolean;
  /** The owner, and the things that borrow it. */
  senses: Thing[];
  /** The things that meet the need that it names. */
  remedies: Thing[];
}

/** What people may record a thing as. */
export interface OfferedName {
  name: string;
  folded: string;
  /** The lowest is offered first. */
  obscurity: number;
}

/** A thing with many names and brands is a common one, and its later names are the rarer. */
const OBSCURITY = { perLetter: 1, perEarlierName: 3, perWording: -1, mostWordings: 10 };

/** A shorter start of a name could be the start of too much. */
const SHORTEST_START = 4;

/** Words in the singular. Joined, they make a key in which "tooth brushes" meets "toothbrush". */
export const stemsOf = (folded: string): string[] => wordsOf(folded).map(singular);

const wordSetOf = memoizeByString((list) => new Set(stemsOf(list)));

export const isAmong = (list: keyof typeof GRAMMAR, stem: string): boolean => wordSetOf(GRAMMAR[list]).has(stem);

/** A thing itself, its kinds, and the kinds of those, nearest first. */
export const allKindsOf = memoizeByObject((thing: Thing): ReadonlySet<Thing> => {
  const kinds = new Set([thing]);
  for (const kind of kinds) for (const broader of kind.kinds) kinds.add(broader);
  return kinds;
});

const tables = {
  phrases: new Map<string, Phrase>(),
  phrasesByInitial: new Map<string, Phrase[]>(),
  phrasesByStart: new Map<string, Phrase[]>(),
  /** The things that have a word in a name or a need: "wine" gives the corkscrew. */
  thingsByWord: new Map<string, Set<Thing>>(),
  everydayNames: [] as OfferedName[],
};

function addPhrase(written: string, stems: readonly string[]): Phrase {
  return getOrCreate(tables.phrases, stems.join(''), (key) => {
    const letters = letterMaskOf(key);
    const phrase = { key, letters, written, owner: undefined, isBrand: false, senses: [], remedies: [] };
    getOrCreate(tables.phrasesByInitial, key.charAt(0), () => []).push(phrase);
    getOrCreate(tables.phrasesByStart, key.slice(0, SHORTEST_START), () => []).push(phrase);
    return phrase;
  });
}

function addWording(thing: Thing, use: 'names' | 'brands' | 'needs', marked: string): void {
  const written = isBorrowed(marked) ? marked.slice(0, -1) : marked;
  const stems = stemsOf(fold(written));
  const phrase = addPhrase(written, stems);
  if (use !== 'brands') {
    for (const stem of stems) getOrCreate(tables.thingsByWord, stem, () => new Set()).add(thing);
  }
  if (use === 'needs') return void phrase.remedies.push(thing);

  phrase.senses.push(thing);
  thing.phrases.push(phrase);
  if (!phrase.owner) phrase.isBrand = use === 'brands';
  if (isBorrowed(marked)) return;
  Object.assign(phrase, { owner: thing, written });
  thing.isTheme ||= use === 'names' && isAmong('collective', stems.at(-1) ?? '');
}

function addEverydayNames({ names, brands }: Entry): void {
  const ofThing = OBSCURITY.perWording * Math.min(names.length + brands.length, OBSCURITY.mostWordings);
  names.forEach((name, at) => {
    const obscurity = ofThing + OBSCURITY.perEarlierName * at + OBSCURITY.perLetter * name.length;
    if (!isBorrowed(name)) tables.everydayNames.push({ name, folded: fold(name), obscurity });
  });
}

function addThing(entry: Entry, { category, season, role }: EntryGroup): Thing {
  const [name = ''] = entry.names;
  const thing = { name, category, season, role, isTheme: false, phrases: [], kinds: [], members: [] };
  for (const use of ['names', 'brands', 'needs'] as const) {
    for (const wording of entry[use]) addWording(thing, use, wording);
  }
  if (!role && !thing.isTheme) addEverydayNames(entry);
  return thing;
}

const keyOfName = memoizeByString((name) => stemsOf(fold(name)).join(''));

function* fillTables(): Generator<void> {
  const kindNames = new Map<Thing, string[]>();
  for (const group of TOPICS.flat()) {
    for (const entry of parseEntries(group)) {
      kindNames.set(addThing(entry, group), entry.kinds);
      yield;
    }
  }
  for (const [thing, names] of kindNames) {
    thing.kinds = names.flatMap((name) => tables.phrases.get(keyOfName(name))?.owner ?? []);
    for (const kind of thing.kinds) kind.members.push(thing);
    yield;
  }
}

const filling = fillTables();
let isFilled = false;

/** Reads a little more of the vocabulary, and says whether that was the last of it. */
export const prepareLexiconStep = (): boolean => (isFilled ||= filling.next().done === true);

/** The vocabulary's tables. Whatever idle moments have not prepared is finished now. */
export function lexicon(): Readonly<typeof tables> {
  while (!prepareLexiconStep());
  return tables;
}

export const isKnownWord = (stem: string): boolean => lexicon().phrases.has(stem) || lexicon().thingsByWord.has(stem);

/** The phrases that a half-typed key may grow into. */
export function phrasesStartingWith(key: string): Phrase[] {
  if (key.length < SHORTEST_START) return [];
  const withSameStart = lexicon().phrasesByStart.get(key.slice(0, SHORTEST_START)) ?? [];
  return withSameStart.filter((phrase) => phrase.key.startsWith(key));
}

export const thingOfKey = (key: string): Thing | undefined => lexicon().phrases.get(key)?.owner;

/** The vocabulary's thing of exactly this name. */
export const thingCalled = (name: string): Thing | undefined => thingOfKey(keyOfName(name));
