/** Where the rows of a list sit: by their measured heights where known, and by an estimate elsewhere. */
export function createRowMetrics(estimate: number) {
  const heights = new Map<string, number>();
  let cached: { keys: readonly string[]; offsets: number[] } | undefined;

  /** Where each row starts. `keys` starts with the list's header. */
  function offsetsOf(keys: readonly string[]): number[] {
    if (cached?.keys !== keys) {
      let end = 0;
      cached = { keys, offsets: keys.map((key, at) => (end += heights.get(key) ?? (at === 0 ? 0 : estimate))) };
    }
    return cached.offsets;
  }

  return {
    measured(key: string, height: number): void {
      // A browser measures the rows of a hidden screen as 0.
      if (height === 0 || heights.get(key) === height) return;
      heights.set(key, height);
      cached = undefined;
    },

    layoutOf(keys: readonly string[], index: number) {
      const offset = offsetsOf(keys)[index] ?? 0;
      return { index, offset, length: (offsetsOf(keys)[index + 1] ?? offset) - offset };
    },

    /** The last row that starts above an offset, or -1. */
    indexAt: (keys: readonly string[], offset: number) => offsetsOf(keys).findLastIndex((start) => start < offset),
  };
}
