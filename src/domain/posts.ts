import { parseISO } from 'date-fns/parseISO';

import { perObject } from './memo';
import type { Post } from './records';
import { edited, find, put, type Change, type Edit } from './snapshot';

export type PostFields = Pick<Post, 'title' | 'bodyHtml' | 'tag'>;

export const savePost =
  (id: string, edit: Edit<PostFields>): Change =>
  (home, { now }) => {
    const current = find(home.posts, id);
    const fields = edited(current, edit);
    const tag = fields.tag?.trim() || null;
    return put(home, 'posts', { ...fields, id, tag, createdAt: current?.createdAt ?? now, updatedAt: now });
  };

const createdTime = perObject((post: Post) => parseISO(post.createdAt).getTime());

export const newestFirst = (posts: readonly Post[]) => [...posts].sort((a, b) => createdTime(b) - createdTime(a));
