import type { Edit } from '../../domain/records/formEdits';
import { deleteRecords } from '../../domain/records/links';
import type { Category } from '../../domain/records/schemas';
import * as categories from '../../domain/rules/categories';
import { quoted } from '../../domain/text/plainText';
import { commit } from '../home';

export const saveCategory = (id: string, edit: Edit<categories.CategoryFields>) =>
  commit(categories.saveCategory(id, edit), { form: true });

export const deleteCategory = (category: Category) =>
  commit(deleteRecords('categories', [category.id]), { done: `Deleted ${quoted(category.name)}`, undoable: true });
