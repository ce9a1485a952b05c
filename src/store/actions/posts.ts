import { remove } from '../../domain/links';
import * as posts from '../../domain/posts';
import type { Post } from '../../domain/records';
import type { Edit } from '../../domain/snapshot';
import { quoted } from '../../domain/text';
import { commit } from '../home';

export const savePost = (id: string, edit: Edit<posts.PostFields>) =>
  commit(posts.savePost(id, edit), { done: `Saved ${quoted(edit.to.title.trim())}`, form: true });

export const deletePost = (post: Post) =>
  commit(remove('posts', [post.id]), { done: `Deleted ${quoted(post.title)}`, undoable: true });
