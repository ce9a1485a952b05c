/** Text limits count code points. */
export const LIMITS = {
  spaceName: 30,
  containerName: 40,
  categoryName: 30,
  itemName: 60,
  memo: 500,
  quantity: 999,
  query: 100,
  quickSearches: 10,
  planTitle: 60,
  planNote: 2000,
  checklistName: 40,
  task: 100,
  postTitle: 80,
  postTag: 30,
  postBody: 10_000,
  listLines: 5000,
} as const;

export const MEGABYTE = 1_000_000;

/** A pasted or chosen list, in bytes of UTF-8. */
export const LIST_BYTES = 2 * MEGABYTE;

/** All of a home's data, in bytes of UTF-8. */
export const CAPACITY = 16 * MEGABYTE;
