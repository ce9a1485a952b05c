import { useCallback, useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { CategorizePrompt } from '../../components/items/CategorizePrompt';
import { CategoryChip } from '../../components/items/CategoryChip';
import { createContainer } from '../../components/items/createContainer';
import { ItemListScreen, placeRowId } from '../../components/items/ItemListScreen';
import { useCategoryFilter } from '../../components/items/useCategoryFilter';
import { Button, IconButton } from '../../components/kit/Button';
import { Chip, ChipRow } from '../../components/kit/Chip';
import { EmptyState } from '../../components/kit/EmptyState';
import { spaceIcon } from '../../components/kit/Icon';
import { GoneScreen } from '../../components/layout/Screen';
import { findById } from '../../domain/records/recordLists';
import type { Item } from '../../domain/records/schemas';
import { groupByPlace, itemsBySpace, type PlaceGroup } from '../../domain/rules/placeGroups';
import { counted, formatNumber } from '../../domain/text/plainText';
import type { RouteProps } from '../../navigation/routes';
import { useHome } from '../../store/home';
import { spotlight, useSpotlight } from '../../store/spotlight';
import { shapes } from '../../theme/shapes';
import { showContainerMenu } from './components/containerMenu';

const NO_ITEMS: readonly Item[] = [];

export function SpaceScreen({ navigation, route: { params } }: RouteProps<'Space'>) {
  const { spaceId } = params;
  const space = useHome((home) => findById(home.spaces, spaceId));
  const containers = useHome((home) => home.containers);
  const items = useHome((home) => itemsBySpace(home.items).get(spaceId) ?? NO_ITEMS);
  const { inUse, chosen, shown, choose } = useCategoryFilter(items, params.categoryId);

  // What was just saved must be seen, even if the filter would hide it.
  useEffect(
    () =>
      useSpotlight.subscribe(({ ids }) => {
        const isLit = ({ id }: Item) => ids.has(id);
        if (items.some(isLit) && !shown.some(isLit)) choose(null);
      }),
    [items, shown, choose],
  );

  const groups = useMemo(
    () =>
      groupByPlace(space ? [space] : [], containers, shown).filter(
        (group) => group.items.length > 0 || (group.container && !chosen),
      ),
    [space, containers, shown, chosen],
  );
  const hasContainers = groups.some(({ container }) => container);
  const titleOf = useCallback(
    ({ container }: PlaceGroup) => container?.name ?? (hasContainers ? 'Loose items' : null),
    [hasContainers],
  );
  const openItem = useCallback((itemId: string) => navigation.navigate('ItemForm', { itemId }), [navigation]);

  if (!space) return <GoneScreen noun="space" />;

  const add = (route: 'ItemForm' | 'AddSeveral', containerId: string | null) =>
    navigation.navigate(route, { spaceId, containerId });

  async function addContainer() {
    const id = await createContainer(spaceId);
    if (!id) return;
    choose(null);
    spotlight([placeRowId(spaceId, id)]);
  }

  return (
    <ItemListScreen
      title={space.name}
      subtitle={(chosen ? `${formatNumber(shown.length)} of ` : '') + counted(items.length, 'item')}
      groups={groups}
      titleOf={titleOf}
      onOpenItem={openItem}
      toolbar={
        inUse.length > 0 && (
          <ChipRow inset>
            <Chip label="All" selected={!chosen} onPress={() => choose(null)} />
            {inUse.map((entry) => (
              <CategoryChip key={entry.category.id} {...entry} chosenId={chosen?.id} onChoose={choose} />
            ))}
          </ChipRow>
        )
      }
      header={<CategorizePrompt items={shown} />}
      empty={
        <EmptyState
          icon={spaceIcon(space.icon)}
          title="No items here yet"
          hint="Add one item, or type a whole list with Add several."
        />
      }
      groupActions={({ container }) =>
        container && (
          <>
            <IconButton label={`Add to ${container.name}`} icon="plus" onPress={() => add('ItemForm', container.id)} />
            <IconButton
              label={`Add a list to ${container.name}`}
              icon="playlist-plus"
              onPress={() => add('AddSeveral', container.id)}
            />
            <IconButton
              label={`Options for ${container.name}`}
              icon="dots-horizontal"
              onPress={() => showContainerMenu(container)}
            />
          </>
        )
      }
      footer={
        <>
          <View style={shapes.row}>
            <Button kind="plain" label="+ Container" style={shapes.fill} onPress={addContainer} />
            <Button
              kind="plain"
              label="Add several"
              icon="playlist-plus"
              style={shapes.fill}
              onPress={() => add('AddSeveral', null)}
            />
          </View>
          <Button label="+ Item" onPress={() => add('ItemForm', null)} />
        </>
      }
    />
  );
}
