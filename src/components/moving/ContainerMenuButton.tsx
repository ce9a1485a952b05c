import { LIMITS } from '../../domain/records/limits';
import type { Container, Space } from '../../domain/records/schemas';
import { contentsOf, namesakeIn } from '../../domain/rules/containers';
import { spacesInOrder } from '../../domain/rules/placeGroups';
import { counted, quoted } from '../../domain/text/plainText';
import { shareList } from '../../store/actions/lists';
import { deleteContainer, moveContainer, renameContainer } from '../../store/actions/spaces';
import { currentHome } from '../../store/home';
import { IconButton } from '../kit/Button';
import { spaceIcon } from '../kit/Icon';
import { confirm, showMenu } from '../sheets/dialogs';
import { promptText } from '../sheets/promptText';
import { askToPutBack } from './putBackSheet';

async function moveTo(container: Container, space: Space) {
  const namesake = namesakeIn(currentHome(), container, space.id);
  const question = namesake && {
    title: `${space.name} already has ${quoted(namesake.name)}`,
    message: 'Merge the two into one container? To keep both, cancel and rename one of them.',
    yes: 'Merge',
    safe: true,
  };
  if (!question || (await confirm(question))) await moveContainer(container, space, namesake !== undefined);
}

async function askToDelete(container: Container) {
  const count = contentsOf(currentHome(), container.id).length;
  const message = count > 0 ? `Its ${counted(count, 'item')} will stay in this space, loose.` : 'It is empty.';
  if (await confirm({ title: `Delete ${quoted(container.name)}?`, message })) await deleteContainer(container);
}

function showContainerMenu(container: Container) {
  const { id, name, spaceId } = container;
  const others = spacesInOrder(currentHome().spaces).filter((space) => space.id !== spaceId);
  const chooseSpace = () =>
    showMenu(
      `Move ${quoted(name)} to`,
      others.map((space) => ({ title: space.name, icon: spaceIcon(space.icon), run: () => moveTo(container, space) })),
    );
  const rename = () =>
    promptText({
      title: 'Rename container',
      initial: name,
      limit: LIMITS.containerName,
      save: (text) => renameContainer(id, text),
    });

  showMenu(name, [
    others.length > 0 && { title: 'Move to another space', icon: 'arrow-right-top', run: chooseSpace },
    !!container.movedAt && { title: 'Put back', icon: 'arrow-u-left-top', run: () => askToPutBack([container]) },
    { title: 'Share list', icon: 'share-variant-outline', run: () => shareList(name, contentsOf(currentHome(), id)) },
    { title: 'Rename', icon: 'pencil-outline', run: rename },
    { title: 'Delete', icon: 'trash-can-outline', danger: true, run: () => askToDelete(container) },
  ]);
}

export function ContainerMenuButton({ container }: { container: Container }) {
  return (
    <IconButton
      label={`Options for ${container.name}`}
      icon="dots-horizontal"
      onPress={() => showContainerMenu(container)}
    />
  );
}
