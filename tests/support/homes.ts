import { NEW_HOME } from '../../src/domain/records/snapshot';

export const NOW = '2027-01-06T09:00:00.000Z';

let ids = 0;

/** Applies rules one after another. */
export const apply = (home, ...changes) =>
  changes.reduce((current, change) => change(current, { now: NOW, newId: () => `new-${ids++}` }), home);

/** The edit of a form that was filled in from blank. */
export const filled = (to) => ({ from: {}, to });

const space = (id, more = {}) => ({ id, name: id, icon: 'home', order: 0, width: 1, createdAt: NOW, ...more });

export const item = (id, spaceId, more = {}) => ({
  id,
  name: id,
  spaceId,
  containerId: null,
  categoryId: null,
  quantity: 1,
  memo: '',
  seasonal: false,
  updatedAt: '2027-01-01T09:00:00.000Z',
  ...more,
});

export const planFields = (more = {}) => ({
  title: 'Sort the pantry',
  spaceId: null,
  categoryId: null,
  date: '2027-01-31',
  time: null,
  repeat: 'none',
  note: '',
  ...more,
});

/** A home from a list of things. Spaces and containers take their names as ids. */
export function homeOf(things) {
  const categoryId = (name) => NEW_HOME.categories.find((category) => category.name === name)?.id ?? null;
  const items = things.map((thing, at) => {
    const {
      space = 'Room',
      container = null,
      category,
      ...fields
    } = typeof thing === 'string' ? { name: thing } : thing;
    return item(`item-${at}`, space, { containerId: container, categoryId: categoryId(category), ...fields });
  });
  const containers = new Map(items.map(({ containerId: id, spaceId }) => [id, { id, spaceId, name: id }]));
  return {
    ...NEW_HOME,
    spaces: [...new Set(items.map(({ spaceId }) => spaceId))].map((id, order) => space(id, { order })),
    containers: [...containers.values()].filter(({ id }) => id),
    items,
  };
}

/** "Space/Container" by item name. */
export const placesOf = (home) =>
  Object.fromEntries(home.items.map(({ name, spaceId, containerId }) => [name, `${spaceId}/${containerId ?? ''}`]));

/** Each post is 30 to 40 KB. */
export const homeWithPosts = (count, letter = '가') => ({
  ...NEW_HOME,
  posts: Array.from({ length: count }, (_, n) => ({
    id: `p${n}`,
    title: 'T',
    bodyHtml: letter.repeat(10_000),
    tag: null,
    createdAt: NOW,
    updatedAt: NOW,
  })),
});
