import { editCategory } from '../../components/items/categoryForm';
import { confirm, showMenu } from '../../components/sheets/dialogs';
import type { Category } from '../../domain/records/schemas';
import { usesOf } from '../../domain/rules/categories';
import { counted, quoted } from '../../domain/text/plainText';
import { deleteCategory } from '../../store/actions/categories';
import { currentHome } from '../../store/home';

async function askToDelete(category: Category) {
  const uses = usesOf(currentHome(), category.id);
  const message =
    uses > 0 ? `${counted(uses, 'record')} will lose this category. Nothing else is deleted.` : 'Nothing uses it.';
  if (await confirm({ title: `Delete ${quoted(category.name)}?`, message })) await deleteCategory(category);
}

export const showCategoryMenu = (category: Category) =>
  showMenu(category.name, [
    { title: 'Rename or recolor', icon: 'pencil-outline', run: () => editCategory(category) },
    { title: 'Delete', icon: 'trash-can-outline', danger: true, run: () => askToDelete(category) },
  ]);
