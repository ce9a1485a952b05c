/** Where the rows of a list sit: by their measured heights where known, and by an estimate elsewhere. */
export function createRowMetrics(estimate: number) {
  const heights = new Map<string, number>();
  let cached: { keys: readonly string[]; offsets: number[] } | undefined;

  return {
    measured(key: string, height: number): void {
      // A browser measures the rows of a hidden screen as 0.
      if (height === 0 || heights.get(key) === height) return;
      heights.set(key, height);
      cached = undefined;
    },

    /** `keys` starts with the list's header. */
    layoutOf(keys: readonly string[], index: number) {
      if (cached?.keys !== keys) {
        let end = 0;
        cached = { keys, offsets: keys.map((key, at) => (end += heights.get(key) ?? (at === 0 ? 0 : estimate))) };
      }
      const offset = cached.offsets[index] ?? 0;
      return { index, offset, length: (cached.offsets[index + 1] ?? offset) - offset };
    },
  };
}
