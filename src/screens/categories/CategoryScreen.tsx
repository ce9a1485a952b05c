import { useCallback, useMemo } from 'react';

import { ItemListScreen } from '../../components/items/ItemListScreen';
import { EmptyState } from '../../components/kit/EmptyState';
import { categoryIcon } from '../../components/kit/Icon';
import { GoneScreen } from '../../components/layout/Screen';
import { findById } from '../../domain/records/recordLists';
import { inCategory } from '../../domain/rules/categories';
import { placeName } from '../../domain/rules/items';
import { groupByPlace, type PlaceGroup, spacesInOrder } from '../../domain/rules/placeGroups';
import { counted } from '../../domain/text/plainText';
import type { RouteProps } from '../../navigation/routes';
import { useHome } from '../../store/home';

export function CategoryScreen({ navigation, route }: RouteProps<'Category'>) {
  const { categoryId } = route.params;
  const home = useHome((snapshot) => snapshot);
  const { spaces, containers, categories, items: all } = home;
  const items = useMemo(() => all.filter(inCategory(categories, categoryId)), [all, categories, categoryId]);
  const groups = useMemo(
    () => groupByPlace(spacesInOrder(spaces), containers, items).filter((group) => group.items.length > 0),
    [spaces, containers, items],
  );
  const titleOf = useCallback(
    ({ space, container }: PlaceGroup) =>
      placeName({ spaces, containers }, { spaceId: space.id, containerId: container?.id ?? null }),
    [spaces, containers],
  );
  const openItem = useCallback((itemId: string) => navigation.navigate('ItemForm', { itemId }), [navigation]);

  const category = findById(categories, categoryId);
  if (!category) return <GoneScreen noun="category" />;
  return (
    <ItemListScreen
      title={category.name}
      subtitle={counted(items.length, 'item')}
      groups={groups}
      titleOf={titleOf}
      onOpenItem={openItem}
      empty={
        <EmptyState
          icon={categoryIcon(categoryId)}
          title="Nothing in this category yet"
          hint="Choose it when you add or edit an item."
        />
      }
    />
  );
}
