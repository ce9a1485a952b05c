import { CHARACTER, foldCharacter, withoutJoiners } from '../text/fold';

export interface Segment {
  text: string;
  matched: boolean;
}

/** Splits text into the parts that the folded words match and the rest. Each word is marked once, at a word start if any. */
export function emphasize(text: string, words: readonly string[]): Segment[] {
  const characters = text.match(CHARACTER) ?? [];
  const owners: number[] = [];
  let bare = '';
  characters.forEach((character, at) => {
    bare += withoutJoiners(foldCharacter(character));
    while (owners.length < bare.length) owners.push(at);
  });

  const marked = characters.map(() => false);
  for (const word of words) {
    const form = [withoutJoiners(word), word.replace(/-/g, ' ')].find((each) => each.trim() && bare.includes(each));
    if (!form) continue;
    const wordStart = ` ${bare}`.indexOf(` ${form}`);
    const start = wordStart < 0 ? bare.indexOf(form) : wordStart;
    marked.fill(true, owners[start], (owners[start + form.length - 1] ?? 0) + 1);
  }

  const segments: Segment[] = [];
  characters.forEach((character, at) => {
    const last = segments.at(-1);
    if (last && last.matched === marked[at]) last.text += character;
    else segments.push({ text: character, matched: marked[at] ?? false });
  });
  return segments;
}

const LEAD = 16;

/** A memo on one line, starting shortly before its first match. */
export function snippet(memo: string, words: readonly string[]): Segment[] {
  const segments = emphasize(memo.trim().replace(/\s+/g, ' '), words);
  const [first, ...rest] = segments;
  const before = [...(first?.text ?? '')];
  if (first?.matched || rest.length === 0 || before.length <= LEAD) return segments;
  const lead = before.slice(-LEAD).join('');
  return [{ text: `…${lead.replace(/^\S*\s(?=\S)/, '')}`, matched: false }, ...rest];
}
