import { groupBy } from '../records/recordLists';
import { counted } from '../text/plainText';
import type { KeyedEntry } from './entry';
import { itemsToAdd, type Placement, type Preview, type PreviewItem } from './preview';

export interface PlaceRow {
  kind: 'space' | 'container';
  name: string;
  icon?: string;
  isNew: boolean;
  itemCount: number;
  /** The lines that named it. */
  headings: readonly KeyedEntry[];
  /** Its name as the list's cells write it, or the several names that a nested container's is made of. */
  namesInCells: readonly string[];
  /** A line that was made this place and said more than a place can hold. */
  unkept: Pick<KeyedEntry, 'line' | 'warning'> | undefined;
}

type RowContent =
  PlaceRow | { kind: 'item'; item: PreviewItem } | { kind: 'leftOutTitle' } | { kind: 'leftOut'; entry: KeyedEntry };

export type PreviewRow = RowContent & { id: string };

const distinct = <T>(list: readonly T[]) => [...new Set(list)];

const itemRowsOf = (placements: readonly Placement[]) =>
  placements.flatMap(({ item }): PreviewRow | [] => (item ? { kind: 'item', id: item.entry.key, item } : []));

function namesInCellsOf(kind: PlaceRow['kind'], { entry, place }: Placement): readonly string[] {
  const names = entry.role === 'item' && !entry.isExact ? (entry.place?.names ?? []) : [];
  const firstContainerAt = Number(names[0] === place.space && !place.isSpaceImplied);
  return kind === 'space' ? names.slice(0, firstContainerAt) : names.slice(firstContainerAt);
}

function unkeptOf({ line, role, quantity = '1', memo }: KeyedEntry) {
  const lost = [quantity !== '1' && quantity && 'quantity', memo && 'memo'].filter(Boolean);
  return lost.length > 0 ? { line, warning: `A ${role} cannot keep this line’s ${lost.join(' or ')}.` } : [];
}

const hasWarning = (row: PreviewRow) =>
  row.kind === 'item' ? row.item.warning : row.kind === 'leftOut' ? row.entry.warning : 'unkept' in row && row.unkept;

/** Each space with its loose items and then its containers, in the order of the list, and last what is left out. */
export function rowsOf({ placements, leftOut, drafts }: Preview): PreviewRow[] {
  const newPlaces = new Set<object>([...drafts.spaces, ...drafts.containers]);

  function placeRow(kind: PlaceRow['kind'], record: { id: string; name: string }, inside: readonly Placement[]) {
    const headings = inside.flatMap(
      ({ place }) => (kind === 'space' ? place.spaceHeading : place.containerHeadings) ?? [],
    );
    return {
      ...record,
      id: `${kind}:${record.id}`,
      kind,
      isNew: newPlaces.has(record),
      itemCount: itemsToAdd({ placements: inside }).length,
      headings: distinct(headings),
      namesInCells: inside.map((placement) => namesInCellsOf(kind, placement)).find(([name]) => name) ?? [],
      unkept: inside.flatMap(({ entry, item }) => (!item && entry.role === kind ? unkeptOf(entry) : []))[0],
    };
  }

  const placed = [...groupBy(placements, ({ space }) => space)].flatMap(([space, inSpace]) => {
    const byContainer = groupBy(inSpace, ({ container }) => container);
    return [
      placeRow('space', space, inSpace),
      ...itemRowsOf(byContainer.get(undefined) ?? []),
      ...[...byContainer].flatMap(([container, inside]) =>
        container ? [placeRow('container', container, inside), ...itemRowsOf(inside)] : [],
      ),
    ];
  });
  if (leftOut.length === 0) return placed;
  return [
    ...placed,
    { kind: 'leftOutTitle', id: 'leftOutTitle' },
    ...leftOut.map((entry): PreviewRow => ({ kind: 'leftOut', id: entry.key, entry })),
  ];
}

/** The rows that may want a second look, so that none has to be hunted for in a long list. */
export const rowsByConcern = (rows: readonly PreviewRow[]) => ({
  toCheck: rows.filter(hasWarning),
  leftOut: rows.filter(({ kind }) => kind === 'leftOut'),
  alreadyThere: rows.filter((row) => row.kind === 'item' && row.item.isAlreadyThere),
});

/** "12 items · 3 spaces · 2 containers". */
export function summaryOf({ placements }: Preview): string {
  const containers = distinct(placements.flatMap(({ container }) => container ?? []));
  return [
    counted(itemsToAdd({ placements }).length, 'item'),
    counted(distinct(placements.map(({ space }) => space)).length, 'space'),
    counted(containers.length, 'container'),
  ].join(' · ');
}

/** With its place and memo, which tell it from a namesake and often show why: "Chairs · Kitchen · Status: Sold". */
export const leftOutTextOf = ({ text, place, memo = '', warning }: KeyedEntry): string =>
  [text, ...(warning ? [] : [place?.names.join(' › '), ...memo.split('\n')])].filter(Boolean).join(' · ');
