import { capitalized } from '../../text/plainText';
import type { Entry } from '../entry';
import { mayBeRoom } from '../placeNames';

const levelOf = ({ rank, indent }: Entry) => `${rank}/${indent}`;

/** Written as the note's rooms are, "Car" is one more of them, and not a container in the room before it. */
export function withRoomsAmongRooms(entries: readonly Entry[]): readonly Entry[] {
  const levelsOfRooms = new Set(entries.filter(({ role }) => role === 'space').map(levelOf));
  return entries.map((entry) => {
    if (entry.role !== 'container' || !levelsOfRooms.has(levelOf(entry)) || !mayBeRoom(entry.text)) return entry;
    const name = capitalized(entry.text.replace(/^(?:in )?(?:the )?/i, ''));
    return { ...entry, role: 'space', place: { names: [name], startsWith: 'space' } };
  });
}
