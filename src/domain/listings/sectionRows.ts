import type { Item } from '../records/schemas';
import type { Section } from './sections';

export interface SectionRow {
  id: string;
  section: Section;
  /** Left out in the section's heading. */
  item?: Item;
  /** Items that follow each other share one card. */
  isFirst: boolean;
  isLast: boolean;
}

export function rowsOfSections(sections: readonly Section[], isFolded: (section: Section) => boolean): SectionRow[] {
  const rows = sections.flatMap((section): Pick<SectionRow, 'id' | 'section' | 'item'>[] => [
    ...(section.title === undefined ? [] : [{ id: section.id, section }]),
    ...(isFolded(section) ? [] : section.items.map((item) => ({ id: item.id, section, item }))),
  ]);
  const shareACard = (a?: (typeof rows)[number], b?: (typeof rows)[number]) =>
    a?.item && b?.item && a.section.title === b.section.title;
  return rows.map((row, at) => ({
    ...row,
    isFirst: !shareACard(rows[at - 1], row),
    isLast: !shareACard(row, rows[at + 1]),
  }));
}
