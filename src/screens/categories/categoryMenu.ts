import { editCategory } from '../../components/categories/categoryForm';
import { confirm, showMenu } from '../../components/sheets/dialogs';
import type { Category } from '../../domain/records/schemas';
import { usesOf } from '../../domain/rules/categories';
import { inProse, quoted } from '../../domain/text/plainText';
import { deleteCategory } from '../../store/actions/categories';
import { currentHome } from '../../store/home';

async function askToDelete(category: Category) {
  const uses = usesOf(currentHome(), category.id);
  const message =
    uses.length > 0 ? `${inProse(uses)} will lose this category. Nothing else is deleted.` : 'Nothing uses it.';
  if (await confirm({ title: `Delete ${quoted(category.name)}?`, message })) await deleteCategory(category);
}

export const showCategoryMenu = (category: Category) =>
  showMenu(category.name, [
    { title: 'Rename or recolor', icon: 'pencil-outline', run: () => editCategory(category) },
    { title: 'Delete', icon: 'trash-can-outline', danger: true, run: () => askToDelete(category) },
  ]);
