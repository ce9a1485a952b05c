import { askCategory } from '../../../components/categories/askCategory';
import { showMenu } from '../../../components/sheets/dialogs';
import { promptText } from '../../../components/sheets/promptText';
import { keyOfPlace } from '../../../domain/lists/corrections';
import type { KeyedEntry, Role } from '../../../domain/lists/entry';
import type { PreviewItem } from '../../../domain/lists/preview';
import type { PlaceRow, PreviewRow } from '../../../domain/lists/previewRows';
import { linesOf, withLineReplaced } from '../../../domain/lists/readEntries';
import { LIMITS } from '../../../domain/records/limits';
import { cutTo, lengthOf, quoted } from '../../../domain/text/plainText';
import type { ListEditor } from '../hooks/useListForm';

const MOST_HEADINGS_OFFERED = 20;

const ROLES = [
  { becomes: 'item', title: 'Make it an item', icon: 'cube-outline' },
  { becomes: 'container', title: 'Make it a container', icon: 'archive-outline' },
  { becomes: 'space', title: 'Make it a space', icon: 'home-outline' },
  { becomes: 'leftOut', title: 'Leave it out', icon: 'eye-off-outline' },
] as const;
const [, AS_CONTAINER, AS_SPACE] = ROLES;

const shortened = (text: string) => (lengthOf(text) > LIMITS.itemName ? `${cutTo(text, LIMITS.itemName)}…` : text);

const titleOf = ({ line, text }: KeyedEntry) => `Line ${line}: ${shortened(text)}`;

async function changeCategory({ values, change }: ListEditor, { entry, fields }: PreviewItem): Promise<void> {
  const choice = await askCategory(`Category for ${quoted(fields.name)}`);
  if (choice) change({ categoryIds: { ...values.categoryIds, [entry.key]: choice.categoryId } });
}

const editLine = ({ values, editText }: ListEditor, { line }: KeyedEntry) =>
  promptText({
    title: 'Edit the line',
    label: `Line ${line}`,
    initial: linesOf(values.text)[line - 1],
    limit: Infinity,
    wraps: true,
    selectTextOnFocus: false,
    async save(replacement) {
      editText(withLineReplaced(values.text, line, replacement));
      return { ok: true };
    },
  });

function showLineMenu(editor: ListEditor, entry: KeyedEntry, shownAs: Role, item?: PreviewItem): void {
  const { values, change } = editor;
  showMenu(titleOf(entry), [
    !!item?.isAlreadyThere && {
      title: item.willBeAdded ? 'Don’t add it again' : 'Add it again',
      icon: 'content-duplicate',
      run: () => change({ addedAgain: { ...values.addedAgain, [entry.key]: !item.willBeAdded } }),
    },
    !!item?.willBeAdded && { title: 'Change category', icon: 'tag-outline', run: () => changeCategory(editor, item) },
    ...ROLES.filter(({ becomes }) => becomes !== shownAs).map(({ becomes, ...choice }) => ({
      ...choice,
      run: () => change({ roles: { ...values.roles, [entry.key]: becomes } }),
    })),
    { title: 'Edit the line', icon: 'pencil-outline', run: () => editLine(editor, entry) },
  ]);
}

function showPlaceMenu({ values, change }: ListEditor, { kind, name, namesInCells }: PlaceRow): void {
  const { becomes, title, icon } = kind === 'space' ? AS_CONTAINER : AS_SPACE;
  const choices = namesInCells.slice(0, MOST_HEADINGS_OFFERED).map((each) => ({
    title: namesInCells.length > 1 ? `Make ${quoted(shortened(each))} a ${becomes}` : title,
    icon,
    run: () => change({ placeRoles: { ...values.placeRoles, [keyOfPlace(each)]: becomes } }),
  }));
  showMenu(name, choices, 'This changes every line that names it.');
}

export function showRowMenu(editor: ListEditor, row: PreviewRow): void {
  if (row.kind === 'leftOutTitle') return;
  if (row.kind === 'item') return showLineMenu(editor, row.item.entry, 'item', row.item);
  if (row.kind === 'leftOut') return showLineMenu(editor, row.entry, 'leftOut');
  if (row.headings.length === 0) return showPlaceMenu(editor, row);
  const lines = row.headings.slice(0, MOST_HEADINGS_OFFERED).map((heading) => ({
    title: titleOf(heading),
    icon: 'text' as const,
    run: () => showLineMenu(editor, heading, heading.role),
  }));
  if (lines.length > 1) showMenu('Which line?', lines);
  else lines[0]?.run();
}
