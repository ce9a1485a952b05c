const FENCE = /^(?:---|\+\+\+)\s*$/;
const SETTING = /^(?:[\w-]+ ?[:=]|\{)/;
const USUAL_SETTING = /^(?:title|date|tags|layout|slug|author|created)::? /i;

/** How many lines at the top are settings: YAML or TOML between two fences, or a paragraph that opens with a usual one. */
export function lengthOfFrontMatter(raws: readonly string[]): number {
  const start = raws.findIndex((raw) => raw.trim());
  const [first = '', second = ''] = [raws[start], raws[start + 1] || raws[start + 2]];
  if (USUAL_SETTING.test(first)) {
    const end = raws.findIndex((raw, at) => at > start && !SETTING.test(raw));
    return raws[end]?.trim() === '' && raws.some((raw) => raw.startsWith('#')) ? end : 0;
  }
  if (!FENCE.test(first) || !SETTING.test(second.replace(/^# /, ''))) return 0;
  return raws.findIndex((raw, at) => at > start && raw.trim() === first.trim()) + 1;
}
