import * as categories from '../../domain/categories';
import { remove } from '../../domain/links';
import type { Category } from '../../domain/records';
import type { Edit } from '../../domain/snapshot';
import { quoted } from '../../domain/text';
import { commit } from '../home';

export const saveCategory = (id: string, edit: Edit<categories.CategoryFields>) =>
  commit(categories.saveCategory(id, edit), { form: true });

export const deleteCategory = (category: Category) =>
  commit(remove('categories', [category.id]), { done: `Deleted ${quoted(category.name)}`, undoable: true });
