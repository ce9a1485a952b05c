import { spaceIcon } from '../../../components/kit/Icon';
import { confirm, showMenu, stepEntries } from '../../../components/sheets/dialogs';
import { idsWithOneShifted } from '../../../domain/records/ordering';
import type { Space } from '../../../domain/records/schemas';
import { containersIn, itemsBySpace, spacesInOrder } from '../../../domain/rules/placeGroups';
import { counted, quoted } from '../../../domain/text/plainText';
import { deleteSpace, reorderSpaces, resizeSpace } from '../../../store/actions/spaces';
import { currentHome } from '../../../store/home';

async function askToDelete(space: Space) {
  const home = currentHome();
  const title = `Delete ${quoted(space.name)}?`;
  const items = itemsBySpace(home.items).get(space.id)?.length ?? 0;
  const containers = containersIn(home.containers, space.id).length;
  const plans = home.plans.filter(({ spaceId }) => spaceId === space.id).length;
  const effects =
    (containers > 0 ? ` Its ${counted(containers, 'container')} will be deleted.` : '') +
    (plans > 0 ? ` ${counted(plans, 'plan')} will lose this space.` : '');
  if (items === 0) {
    if (await confirm({ title, message: `It holds no items.${effects}` })) await deleteSpace(space, 'delete');
    return;
  }
  const others = spacesInOrder(home.spaces).filter(({ id }) => id !== space.id);
  const chooseSpace = () =>
    showMenu(
      `Move ${counted(items, 'item')} to`,
      others.map(({ id, name, icon }) => ({
        title: name,
        icon: spaceIcon(icon),
        run: () => deleteSpace(space, { moveTo: id }),
      })),
    );
  showMenu(
    title,
    [
      others.length > 0 && { title: 'Move items to another space', icon: 'arrow-right-top', run: chooseSpace },
      { title: 'Delete items too', icon: 'trash-can-outline', danger: true, run: () => deleteSpace(space, 'delete') },
    ],
    `It holds ${counted(items, 'item')}.${effects}`,
  );
}

export function showSpaceMenu(space: Space, openForm: () => void) {
  const spaces = spacesInOrder(currentHome().spaces);
  showMenu(space.name, [
    { title: 'Rename or change icon', icon: 'pencil-outline', run: openForm },
    space.width === 1
      ? { title: 'Make wide (2×1)', icon: 'arrow-expand-horizontal', run: () => resizeSpace(space.id, 2) }
      : { title: 'Make small (1×1)', icon: 'arrow-collapse-horizontal', run: () => resizeSpace(space.id, 1) },
    ...stepEntries(spaces.indexOf(space), spaces.length, (step) =>
      reorderSpaces(idsWithOneShifted(spaces, space.id, step)),
    ),
    { title: 'Delete', icon: 'trash-can-outline', danger: true, run: () => askToDelete(space) },
  ]);
}
