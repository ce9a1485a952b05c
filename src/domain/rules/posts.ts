import { memoizeByObject } from '../memoize';
import { applyEdit, type Edit } from '../records/formEdits';
import { putRecord } from '../records/putRecord';
import type { Post } from '../records/schemas';
import type { Change } from '../records/snapshot';
import { momentOfInstant } from '../text/dates';

export type PostFields = Pick<Post, 'title' | 'bodyHtml' | 'tag'>;

export const savePost =
  (id: string, edit: Edit<PostFields>): Change =>
  (home, { now }) => {
    const { stored, fields } = applyEdit(home, 'posts', id, edit);
    const post = { id, createdAt: now, updatedAt: now, ...stored, ...fields, tag: fields.tag?.trim() || null };
    return putRecord(home, 'posts', post, { updatedAt: now });
  };

const createdTime = memoizeByObject((post: Post) => momentOfInstant(post.createdAt).getTime());

export const newestFirst = (posts: readonly Post[]) => [...posts].sort((a, b) => createdTime(b) - createdTime(a));
