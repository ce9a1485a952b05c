import { parseISO } from 'date-fns/parseISO';

import { memoizeByObject } from '../memoize';
import { applyEdit, type Edit } from '../records/formEdits';
import { findById } from '../records/recordLists';
import type { Post } from '../records/schemas';
import { type Change, putRecord } from '../records/snapshot';

export type PostFields = Pick<Post, 'title' | 'bodyHtml' | 'tag'>;

export const savePost =
  (id: string, edit: Edit<PostFields>): Change =>
  (home, { now }) => {
    const current = findById(home.posts, id);
    const fields = applyEdit(current, edit);
    const tag = fields.tag?.trim() || null;
    return putRecord(home, 'posts', { ...fields, id, tag, createdAt: current?.createdAt ?? now, updatedAt: now });
  };

const createdTime = memoizeByObject((post: Post) => parseISO(post.createdAt).getTime());

export const newestFirst = (posts: readonly Post[]) => [...posts].sort((a, b) => createdTime(b) - createdTime(a));
