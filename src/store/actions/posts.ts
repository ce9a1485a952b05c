import type { Edit } from '../../domain/records/formEdits';
import { deleteRecords } from '../../domain/records/links';
import type { Post } from '../../domain/records/schemas';
import * as posts from '../../domain/rules/posts';
import { quoted } from '../../domain/text/plainText';
import { commit } from '../home';

export const savePost = (id: string, edit: Edit<posts.PostFields>) =>
  commit(posts.savePost(id, edit), { done: `Saved ${quoted(edit.to.title.trim())}`, form: true });

export const deletePost = (post: Post) =>
  commit(deleteRecords('posts', [post.id]), { done: `Deleted ${quoted(post.title)}`, undoable: true });
