import { useRef } from 'react';

import type { Place } from '../../domain/rules/items';
import { containersIn, spacesInOrder } from '../../domain/rules/placeGroups';
import { useHome } from '../../store/home';
import { createCategory } from '../categories/categoryForm';
import { IconButton } from '../kit/Button';
import { createContainer } from '../moving/createContainer';
import { PickerField } from './PickerField';

interface PlaceProps {
  place: Place;
  error?: string;
  onChange(place: Place): void;
}

/** The Space and Container pickers. Another space clears the container, and going back to the space brings it back. */
export function PlacePickers({ place: { spaceId, containerId }, error, onChange }: PlaceProps) {
  const spaces = useHome((home) => spacesInOrder(home.spaces));
  const containers = useHome((home) => home.containers);
  const containerBySpace = useRef(new Map<string, string | null>());

  function chooseSpace(id: string) {
    containerBySpace.current.set(spaceId, containerId);
    onChange({ spaceId: id, containerId: containerBySpace.current.get(id) ?? null });
  }

  async function addContainer() {
    const id = await createContainer(spaceId);
    if (id) onChange({ spaceId, containerId: id });
  }

  return (
    <>
      <PickerField
        label="Space"
        required
        none="Choose a space"
        options={spaces}
        value={spaceId}
        error={error}
        onChange={(id) => chooseSpace(id ?? '')}
      />
      <PickerField
        label="Container"
        options={containersIn(containers, spaceId)}
        value={containerId}
        onChange={(id) => onChange({ spaceId, containerId: id })}
        after={<IconButton label="New container" icon="plus" onPress={addContainer} />}
      />
    </>
  );
}

interface CategoryProps {
  value: string | null;
  note?: string;
  onChange(id: string | null): void;
}

export function CategoryPicker(props: CategoryProps) {
  const categories = useHome((home) => home.categories);

  async function addCategory() {
    const id = await createCategory();
    if (id) props.onChange(id);
  }

  return (
    <PickerField
      {...props}
      label="Category"
      options={categories}
      after={<IconButton label="New category" icon="plus" onPress={addCategory} />}
    />
  );
}
