const ROW_LIMIT = 1_000_000;

/**
 * AsyncStorage as on the stricter Android devices: it accepts a row that it cannot read back, and its database has a
 * size. `stepsLeft` counts down to a power cut, after which every call fails.
 */
export function androidStore(
  rows = new Map(),
  databaseBytes = 64_000_000,
  { power = undefined, rowLimit = ROW_LIMIT } = {},
) {
  const store = { rows, stepsLeft: Infinity };
  const step = () => {
    if ((power ?? store).stepsLeft-- <= 0) throw new Error('stopped');
  };
  return Object.assign(store, {
    async getItem(key) {
      step();
      if (Buffer.byteLength(rows.get(key) ?? '') > rowLimit) throw new Error('Row too big to fit into CursorWindow');
      return rows.get(key) ?? null;
    },
    async setItem(key, value) {
      step();
      const others = [...rows].reduce((sum, [other, text]) => sum + (other === key ? 0 : Buffer.byteLength(text)), 0);
      if (others + Buffer.byteLength(value) > databaseBytes) throw new Error('database or disk is full');
      // Text crosses into SQLite as UTF-8, which cannot hold half of a surrogate pair.
      rows.set(key, Buffer.from(value).toString());
    },
    async getAllKeys() {
      step();
      return [...rows.keys()];
    },
    async multiRemove(keys) {
      for (const key of keys) {
        step();
        rows.delete(key);
      }
    },
  });
}
