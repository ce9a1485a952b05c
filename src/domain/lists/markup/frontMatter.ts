const FENCE = /^(?:---|\+\+\+)\s*$/;
const SETTING = /^(?:[\w-]+ ?[:=]|\{)/;
const USUAL_SETTING = /^(?:title|date|tags|layout|slug|author|created|modified|category|summary)::? /i;

/** How many lines at the top are settings: YAML or TOML between two fences, or a paragraph of usual ones. */
export function lengthOfFrontMatter(raws: readonly string[]): number {
  const start = raws.findIndex((raw) => raw.trim());
  const [first = '', second = ''] = [raws[start], raws[start + 1] || raws[start + 2]];
  if (USUAL_SETTING.test(first)) {
    const end = raws.findIndex((raw, at) => at > start && !USUAL_SETTING.test(raw));
    return raws[end]?.trim() === '' && raws.some((raw) => raw.startsWith('#')) ? end : 0;
  }
  // "Kitchen:" under a drawn line is a heading.
  if (!FENCE.test(first) || /^\p{Lu}.*:\s*$/u.test(second) || !SETTING.test(second.replace(/^# /, ''))) return 0;
  return raws.findIndex((raw, at) => at > start && raw.trim() === first.trim()) + 1;
}
