import type { EntryGroup } from '../../content/vocabulary/topic';

/** One line of the vocabulary, as written. The format is described in content/vocabulary/topic.ts. */
export interface Entry {
  names: string[];
  brands: string[];
  kinds: string[];
  needs: string[];
}

const LINE_END = /(?<![,;])\n/;

const splitAtCommas = (list = '') => list.split(',').flatMap((part) => part.trim() || []);

export const isBorrowed = (name: string) => name.endsWith('?');

export function parseEntries(group: EntryGroup): Entry[] {
  const lines = group.entries.trim().split(LINE_END);
  return lines.map((line) => {
    const [names, ...fields] = line.split(/;\s*/);
    const listAfter = (label: string) =>
      splitAtCommas(fields.find((field) => field.startsWith(label))?.slice(label.length));
    return {
      names: splitAtCommas(names),
      brands: listAfter('brands:'),
      kinds: [...listAfter('kinds:'), ...splitAtCommas(group.kinds)],
      needs: listAfter('for:'),
    };
  });
}
