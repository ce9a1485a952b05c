import type { IconName } from '../../../components/kit/Icon';
import { showMenu } from '../../../components/sheets/dialogs';
import type { Column } from '../../../domain/lists/tables/columns';
import { givesPlace, type Meaning, MOST_COLUMNS } from '../../../domain/lists/tables/labels';
import { quoted } from '../../../domain/text/plainText';
import type { ListEditor } from '../hooks/useListForm';

const MEANINGS: Record<Meaning, { title: string; icon: IconName }> = {
  name: { title: 'Name', icon: 'format-text' },
  contents: { title: 'Names, between commas', icon: 'format-list-bulleted' },
  space: { title: 'Space', icon: 'home-outline' },
  container: { title: 'Container', icon: 'archive-outline' },
  place: { title: 'Space or container', icon: 'map-marker-outline' },
  quantity: { title: 'Quantity', icon: 'numeric' },
  category: { title: 'Category', icon: 'tag-outline' },
  seasonal: { title: 'Seasonal', icon: 'snowflake' },
  memo: { title: 'Memo', icon: 'note-text-outline' },
  detail: { title: 'Memo, with its label', icon: 'note-plus-outline' },
  leftOut: { title: 'Left out', icon: 'eye-off-outline' },
};

function showMeaningMenu({ values, change }: ListEditor, { key, label }: Column): void {
  showMenu(
    `What is ${quoted(label)}?`,
    (Object.keys(MEANINGS) as Meaning[]).map((meaning) => ({
      ...MEANINGS[meaning],
      run: () =>
        change({ meanings: { ...values.meanings, [key]: meaning }, ...(givesPlace(meaning) && { placeRoles: {} }) }),
    })),
  );
}

export function showColumnsMenu(editor: ListEditor): void {
  const entries = editor.preview.columns.slice(0, MOST_COLUMNS).map((column) => ({
    title: `${column.label} → ${MEANINGS[column.meaning].title}`,
    icon: MEANINGS[column.meaning].icon,
    run: () => showMeaningMenu(editor, column),
  }));
  showMenu('Columns', entries, 'Tap a column to change what it means.');
}
