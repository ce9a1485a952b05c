import { LIMITS } from '../../domain/records/limits';
import { newId } from '../../services/ids';
import { addContainer } from '../../store/actions/spaces';
import { promptText } from '../sheets/promptText';

/** Asks for a name and resolves with the new container's id. */
export async function createContainer(spaceId: string): Promise<string | undefined> {
  const id = newId();
  const saved = await promptText({
    title: 'New container',
    placeholder: 'e.g. blue box, top drawer',
    limit: LIMITS.containerName,
    save: (name) => addContainer({ id, spaceId, name }),
  });
  return saved && id;
}
