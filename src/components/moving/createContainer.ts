import { LIMITS } from '../../domain/records/limits';
import { findById } from '../../domain/records/recordLists';
import { boxWithSameNumber, nextBoxName } from '../../domain/suggest/packing';
import { quoted } from '../../domain/text/plainText';
import { newId } from '../../services/ids';
import { addContainer } from '../../store/actions/spaces';
import { currentHome, type Outcome } from '../../store/home';
import { promptText } from '../sheets/promptText';

/** Asks for a new container's name, which starts as the next box number in the home, or else as `firstName`. */
export function askContainerName(spaceId: string, save: (name: string) => Promise<Outcome>, firstName?: string) {
  const { spaces, containers } = currentHome();
  const spaceName = (id: string) => findById(spaces, id)?.name;
  return promptText({
    title: ['New container', spaceName(spaceId)].filter(Boolean).join(' in '),
    initial: nextBoxName(containers) ?? firstName,
    placeholder: 'e.g. blue box, top drawer',
    limit: LIMITS.containerName,
    remarkOn(name) {
      const box = boxWithSameNumber(containers, name);
      return box && `${quoted(box.name)} is already in ${spaceName(box.spaceId)}.`;
    },
    save,
  });
}

/** Asks for a name and resolves with the new container's id. */
export async function createContainer(spaceId: string): Promise<string | undefined> {
  const id = newId();
  return (await askContainerName(spaceId, (name) => addContainer({ id, spaceId, name }))) && id;
}
