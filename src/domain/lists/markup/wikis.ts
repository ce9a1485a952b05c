const HEADING = /^(={1,6}) ?([^=]*\p{L}[^=]*?) ?\1\s*$/u;
const STARS = /^(\*{1,6}) /;
const ORG_SETTING = /^\s*(?:#\+\w+|:[A-Z_]+:(?: |$))/;
const ORG_TAGS = /\s:([\w@:]{1,100}):$/;
const ORG_PROGRESS = /^(#.{1,100}) \[(?:\d+\/\d+|\d+%)\]$/;
const ORG_LINK = /\[\[([^[\]()]{1,500})\]\[([^[\]]{1,300})\]\]/g;
const WIKI_LINK = /\[\[?(https?:[^\s[\]|()]{1,500})[ |]([^[\]]{1,300})\]\]?/g;
const LONGEST_HEADING = 200;

/** Stars count the depth of a heading in Org, and of a bullet in a wiki or where there is nothing but stars. */
function withStarsAsMarkdown(raws: readonly string[]): readonly string[] {
  const isNested = raws.some((raw) => /^\*{2,6} [^*]+$/.test(raw)) && raws.some((raw) => raw.startsWith('* '));
  if (!isNested && !raws.some((raw) => ORG_SETTING.test(raw))) return raws;
  // In Org, bare text belongs to the starred line above it.
  const isOrg = /^(?:\* |#\+)/.test(raws.find(Boolean) ?? '');
  const others = raws.filter((raw) => /^\s*(?:[-+|]|\d+\.) /.test(raw));
  const areHeadings = isOrg && others.length > raws.filter((raw) => STARS.test(raw)).length;
  let depth = 0;
  return raws.map((raw) => {
    const stars = STARS.exec(raw)?.[1]?.length;
    depth = stars ?? (isOrg && !raw.endsWith(':') && raw ? depth : 0);
    if (!stars) return areHeadings ? raw : '  '.repeat(depth) + raw;
    const text = raw.slice(stars).replace(ORG_TAGS, (_, tags: string) => ` [${tags.split(':').join(', ')}]`);
    return (areHeadings ? '#'.repeat(stars) : `${'  '.repeat(stars - 1)}*`) + text;
  });
}

/** Rewrites the headings, lists and links of Org and of wikis as Markdown, line for line. */
export function withWikiAsMarkdown(raws: readonly string[]): string[] {
  const headingIn = (raw: string) => (raw.length < LONGEST_HEADING ? HEADING.exec(raw) : null);
  // DokuWiki gives its widest heading the most signs.
  const isReversed = (raws.map(headingIn).find(Boolean)?.[1]?.length ?? 0) > 4;
  return withStarsAsMarkdown(raws).map((raw) => {
    if (!/[=#:[]/.test(raw)) return raw;
    const [, signs, title] = headingIn(raw) ?? [];
    if (signs) return `${'#'.repeat(isReversed ? 7 - signs.length : signs.length)} ${title}`;
    if (ORG_SETTING.test(raw)) return `> ${raw}`;
    return raw.replace(ORG_PROGRESS, '$1').replace(ORG_LINK, '[$2]($1)').replace(WIKI_LINK, '[$2]($1)');
  });
}
