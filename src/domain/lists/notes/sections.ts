import { type Entry, isHeading } from '../entry';

export interface Section {
  heading?: Entry;
  lines: Entry[];
}

/** The lines above the first heading, and then each heading with those up to the next. */
export function splitAtHeadings(entries: readonly Entry[]): Section[] {
  const sections: Section[] = [{ lines: [] }];
  for (const entry of entries) {
    if (isHeading(entry)) sections.push({ heading: entry, lines: [] });
    else sections.at(-1)?.lines.push(entry);
  }
  return sections;
}
