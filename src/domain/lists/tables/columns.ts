import type { Space } from '../../records/schemas';
import { nameKey } from '../../text/plainText';
import { namesNumberedContainer } from '../containerNames';
import { spacePathOf } from '../placePaths';
import { holdsForMost } from '../wording';
import {
  holdsPlaces,
  holdsRooms,
  listsContentsOfBoxes,
  meaningBesideUsualLabels,
  meaningOfLabel,
  meaningOfValues,
  sampleColumns,
} from './columnValues';
import { type Cells, isNumeric, isWording, labelOf, type Meaning, namesItems } from './labels';
import { findNameColumns } from './nameColumns';

export interface Column {
  /** Shared by the columns of this label in all of a note's tables. */
  key: string;
  label: string;
  meaning: Meaning;
  /** The user gave it this meaning, so no cell of it is read otherwise. */
  isChosen?: boolean;
}

export interface TableContext {
  spaces: readonly Space[];
  /** What the user has said that columns mean, by key. */
  meanings: Partial<Record<string, Meaning>>;
}

const HELD_ONCE: readonly (Meaning | undefined)[] = ['name', 'space', 'quantity', 'category', 'seasonal'];

/** What each column means: as the user said, or else by its label, or else by its values. */
export function readColumns(header: Cells | undefined, rows: readonly Cells[], context: TableContext): Column[] {
  // A template numbers its rows before they are used.
  const used = rows.filter((cells) => cells.some(isWording));
  const samples = sampleColumns(used.length > 0 ? used : rows, header?.length);
  const labels = samples.map((_, at) => labelOf(header?.[at] ?? ''));
  const labelled = samples
    .map((values, at) => meaningOfLabel(labels, values, at))
    // Beside its contents, the name in a row is a box's.
    .map((meaning, at, all) =>
      meaning === 'name' &&
      all.includes('contents') &&
      !all.includes('container') &&
      samples[at]?.every((name) => namesNumberedContainer(name))
        ? 'container'
        : meaning,
    );
  // A row with a quantity and no box is one thing, even under "Items": "Rice, brown".
  const hasThingPerRow = labelled.includes('quantity') && !labelled.includes('container');
  const meaningOfUnlabelled = (at: number) =>
    labelled.some(Boolean)
      ? meaningBesideUsualLabels(context.spaces, labels, samples[at] ?? [], at)
      : meaningOfValues(context.spaces, samples, at);
  const isWhereFrom = (at: number) =>
    /^where$/i.test(labels[at] ?? '') && !holdsPlaces(context.spaces, samples[at] ?? []);
  // Of "Stored in" and "Location", the one with the rooms is the outer, whichever comes first.
  const roomsAt = labels.findLastIndex(
    (label, at) => /^(?:location|place|where)$/i.test(label) && holdsRooms(context.spaces, samples[at] ?? []),
  );
  const isInsideRooms = (values: Cells = []) =>
    holdsPlaces(context.spaces, values) && values.every((value) => spacePathOf(context.spaces, value).length === 0);
  const meanings = labelled
    .map((meaning, at) => meaning ?? meaningOfUnlabelled(at))
    // "Item #" numbers the rows, and an "Amount" of $40 is a price.
    .map((meaning, at) => (namesItems(meaning) && holdsForMost(samples[at] ?? [], isNumeric) ? undefined : meaning))
    .map((meaning, at) => (meaning === 'quantity' && /[$€£]/.test(samples[at]?.[0] ?? '') ? undefined : meaning))
    .map((meaning, at, all) => (HELD_ONCE.includes(meaning) && all.indexOf(meaning) < at ? undefined : meaning))
    .map((meaning, at, all) =>
      meaning === 'place' && all.indexOf(meaning) < at && isWhereFrom(at) ? undefined : meaning,
    )
    .map((meaning, at) => (meaning === 'place' && at < roomsAt && isInsideRooms(samples[at]) ? 'container' : meaning))
    .map((meaning, _, all) => (meaning === 'contents' && all.includes('name') ? undefined : meaning))
    .map((meaning) => (meaning === 'contents' && hasThingPerRow ? 'name' : meaning));
  if (!meanings.some(namesItems)) {
    const boxes = meanings.includes('quantity') ? [] : samples[meanings.indexOf('container')];
    for (const at of findNameColumns(labels, meanings, samples))
      meanings[at] = listsContentsOfBoxes(samples[at], boxes) ? 'contents' : 'name';
  }

  const columns = labels.map((written, at) => {
    const label = written || `Column ${at + 1}`;
    const key = `${labels.slice(0, at).filter((other) => other === label).length}/${nameKey(label)}`;
    return { key, label, meaning: meanings[at] ?? (written ? 'detail' : 'memo') };
  });
  // Giving a column a meaning that only one can have takes it from the column that had it.
  const taken = columns.map(({ key }) => context.meanings[key]).filter((meaning) => HELD_ONCE.includes(meaning));
  return columns.map((column) => ({
    ...column,
    meaning: context.meanings[column.key] ?? (taken.includes(column.meaning) ? 'detail' : column.meaning),
    isChosen: !!context.meanings[column.key],
  }));
}
