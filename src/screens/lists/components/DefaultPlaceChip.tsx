import { Chip } from '../../../components/kit/Chip';
import { askPlace } from '../../../components/moving/PlaceSheet';
import { promptText } from '../../../components/sheets/promptText';
import { defaultSpaceName, problemWithSpaceName } from '../../../domain/lists/draftRecords';
import { LIMITS } from '../../../domain/records/limits';
import { placeName } from '../../../domain/rules/items';
import { useHome } from '../../../store/home';
import type { ListEditor } from '../hooks/useListForm';

/** Shows and changes where the items go that the list gives no space, or only implies one. It hides when there are none of those. */
export function DefaultPlaceChip({ editor: { values, preview, change } }: { editor: ListEditor }) {
  const home = useHome((snapshot) => snapshot);
  const isAllPlaced =
    preview.placements.length > 0 && preview.placements.every(({ place }) => place.space ?? place.spaceId);
  if (isAllPlaced && !preview.placements.some(({ place }) => place.isSpaceImplied)) return null;

  const title = 'Items with no place go to';

  async function choosePlace() {
    const place = await askPlace(title, values.spaceId);
    if (place) change(place);
  }

  const nameFirstSpace = () =>
    promptText({
      title,
      label: 'Space',
      initial: defaultSpaceName(values),
      limit: LIMITS.spaceName,
      async save(name) {
        const problem = problemWithSpaceName(name);
        if (!problem) change({ spaceName: name.trim() });
        return { ok: !problem, errors: { name: problem } };
      },
    });

  return (
    <Chip
      label={isAllPlaced ? 'Choose a space' : `Into ${placeName(home, values) || defaultSpaceName(values)}`}
      icon="map-marker-outline"
      onPress={home.spaces.length > 0 ? choosePlace : nameFirstSpace}
    />
  );
}
