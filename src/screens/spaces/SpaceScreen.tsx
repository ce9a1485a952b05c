import { useCallback, useEffect, useMemo, useState } from 'react';

import { CategorizePrompt } from '../../components/categories/CategorizePrompt';
import { CategoryChip } from '../../components/categories/CategoryChip';
import { useCategoryFilter } from '../../components/categories/useCategoryFilter';
import { ItemListScreen } from '../../components/items/ItemListScreen';
import type { SectionActions } from '../../components/items/SectionHeader';
import { ShareListButton } from '../../components/items/ShareListButton';
import { Button, ButtonRow, IconButton } from '../../components/kit/Button';
import { Chip, ChipRow } from '../../components/kit/Chip';
import { EmptyState } from '../../components/kit/EmptyState';
import { spaceIcon } from '../../components/kit/Icon';
import { GoneScreen } from '../../components/layout/Screen';
import { ContainerMenuButton } from '../../components/moving/ContainerMenuButton';
import { createContainer } from '../../components/moving/createContainer';
import { MANY_CONTAINERS, placeRowId, sectionsOfSpace } from '../../domain/listings/sections';
import { findById } from '../../domain/records/recordLists';
import type { Item } from '../../domain/records/schemas';
import { itemsBySpace } from '../../domain/rules/placeGroups';
import { counted, formatNumber } from '../../domain/text/plainText';
import type { RouteProps } from '../../navigation/routes';
import { useHome } from '../../store/home';
import { spotlight, useSpotlight } from '../../store/spotlight';
import { askContainer } from './components/askContainer';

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

  const hasMany = containers.filter((container) => container.spaceId === spaceId).length >= MANY_CONTAINERS;
  const [isOverview] = useState(hasMany);
  const sections = useMemo(
    () => (space ? sectionsOfSpace(space, containers, shown, { isFiltered: chosen !== undefined, isOverview }) : []),
    [space, containers, shown, chosen, isOverview],
  );
  const openItem = useCallback((itemId: string) => navigation.navigate('ItemForm', { itemId }), [navigation]);
  const add = useCallback(
    (route: 'ItemForm' | 'AddSeveral', containerId: string | null) =>
      navigation.navigate(route, { spaceId, containerId }),
    [navigation, spaceId],
  );
  const sectionActions = useCallback<SectionActions>(
    ({ container }, { folded }) =>
      container && (
        <>
          <IconButton label={`Add to ${container.name}`} icon="plus" onPress={() => add('ItemForm', container.id)} />
          {!folded && (
            <IconButton
              label={`Add a list to ${container.name}`}
              icon="playlist-plus"
              onPress={() => add('AddSeveral', container.id)}
            />
          )}
          <ContainerMenuButton container={container} />
        </>
      ),
    [add],
  );

  if (!space) return <GoneScreen noun="space" />;

  function showContainer(id: string | undefined) {
    if (!id) return;
    choose(null);
    spotlight([placeRowId(spaceId, id)]);
  }

  return (
    <ItemListScreen
      title={space.name}
      subtitle={(chosen ? `${formatNumber(shown.length)} of ` : '') + counted(items.length, 'item')}
      sections={sections}
      listKey={chosen?.id}
      remembersFolds={!chosen}
      onOpenItem={openItem}
      actions={items.length > 0 && <ShareListButton title={space.name} items={shown} />}
      toolbar={
        <ChipRow inset>
          {hasMany && (
            <Chip
              label="Go to"
              icon="archive-search-outline"
              onPress={async () => showContainer(await askContainer(spaceId))}
            />
          )}
          {inUse.length > 0 && <Chip label="All" selected={!chosen} onPress={() => choose(null)} />}
          {inUse.map((entry) => (
            <CategoryChip key={entry.category.id} {...entry} chosenId={chosen?.id} onChoose={choose} />
          ))}
          <CategorizePrompt asChip items={items} />
        </ChipRow>
      }
      empty={
        <EmptyState
          icon={spaceIcon(space.icon)}
          title="No items here yet"
          hint="Add one item, or type a whole list with Add several."
        />
      }
      sectionActions={sectionActions}
      footer={
        <ButtonRow>
          <Button
            kind="plain"
            label="+ Container"
            onPress={async () => showContainer(await createContainer(spaceId))}
          />
          <Button kind="plain" label="Add several" onPress={() => add('AddSeveral', null)} />
          <Button label="+ Item" onPress={() => add('ItemForm', null)} />
        </ButtonRow>
      }
    />
  );
}
