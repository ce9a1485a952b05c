import { useState } from 'react';

import { Button } from '../../../components/kit/Button';
import { spaceIcon } from '../../../components/kit/Icon';
import { Row } from '../../../components/kit/Row';
import { byId } from '../../../domain/records/recordLists';
import { itemsBySpace } from '../../../domain/rules/placeGroups';
import type { FoundPlace } from '../../../domain/search/searchIndex';
import { counted } from '../../../domain/text/plainText';
import { useHome } from '../../../store/home';

/** Few enough to leave the first items in view. */
const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 20;

interface Props {
  places: readonly FoundPlace[];
  onOpen(place: FoundPlace): void;
}

function PlaceRow({ place, onPress }: { place: FoundPlace; onPress(): void }) {
  const space = useHome((home) => byId(home.spaces).get(place.spaceId));
  const inSpace = useHome((home) => itemsBySpace(home.items).get(place.spaceId)) ?? [];
  const { length } = place.containerId ? inSpace.filter((item) => item.containerId === place.containerId) : inSpace;
  const contents = length === 0 ? 'Empty' : counted(length, 'item');
  return (
    <Row
      testID="place-result"
      title={place.name}
      detail={place.containerId ? `In ${space?.name} · ${contents}` : contents}
      icon={place.containerId ? 'archive-outline' : spaceIcon(space?.icon)}
      opensScreen
      onPress={onPress}
    />
  );
}

export function PlaceResults({ places, onOpen }: Props) {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  return (
    <>
      {places.slice(0, limit).map((place) => (
        <PlaceRow key={place.id} place={place} onPress={() => onOpen(place)} />
      ))}
      {places.length > limit && (
        <Button kind="link" label="More places" onPress={() => setLimit(limit + SHOWN_PER_TAP)} />
      )}
    </>
  );
}
