import { capitalized, nameKey } from '../../text/plainText';
import { type Entry, isHeading } from '../entry';
import { mayBeRoom } from '../placeNames';

const levelOf = ({ rank, indent }: Entry) => `${rank}/${indent}`;

/** Where the other headings of its level are all rooms, "Car" is one more, unless it opens a room or stands twice. */
export function withRoomsAmongRooms(entries: readonly Entry[]): readonly Entry[] {
  const possible = new Set(
    entries.filter(
      ({ role, text }, at) => role === 'container' && entries[at - 1]?.role !== 'space' && mayBeRoom(text),
    ),
  );
  if (possible.size === 0) return entries;
  const others = entries.filter((entry) => !possible.has(entry));
  const otherNames = new Set(others.map(({ text }) => nameKey(text)));
  const isLevelOfRooms = new Map<string, boolean>();
  for (const heading of others.filter(isHeading)) {
    isLevelOfRooms.set(levelOf(heading), heading.role === 'space' && isLevelOfRooms.get(levelOf(heading)) !== false);
  }
  return entries.map((entry) => {
    if (!possible.has(entry) || !isLevelOfRooms.get(levelOf(entry)) || otherNames.has(nameKey(entry.text)))
      return entry;
    const name = capitalized(entry.text.replace(/^(?:in )?(?:the )?/i, ''));
    return { ...entry, role: 'space', place: { names: [name], startsWith: 'space' } };
  });
}
