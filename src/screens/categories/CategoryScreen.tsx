import { useCallback, useMemo } from 'react';

import { ShelvesScreen } from '../../components/items/ShelvesScreen';
import { EmptyState } from '../../components/kit/EmptyState';
import { categoryIcon } from '../../components/kit/Icon';
import { GoneScreen } from '../../components/layout/Screen';
import { inCategory } from '../../domain/categories';
import { placeName } from '../../domain/items';
import { shelve, spacesInOrder, type Shelf } from '../../domain/shelves';
import { find } from '../../domain/snapshot';
import { counted } from '../../domain/text';
import type { RouteProps } from '../../navigation/routes';
import { useHome } from '../../store/home';

export function CategoryScreen({ navigation, route }: RouteProps<'Category'>) {
  const { categoryId } = route.params;
  const home = useHome((snapshot) => snapshot);
  const { spaces, containers, categories, items: all } = home;
  const items = useMemo(() => all.filter(inCategory(categories, categoryId)), [all, categories, categoryId]);
  const shelves = useMemo(
    () => shelve(spacesInOrder(spaces), containers, items).filter((shelf) => shelf.items.length > 0),
    [spaces, containers, items],
  );
  const titleOf = useCallback(
    ({ space, container }: Shelf) =>
      placeName({ spaces, containers }, { spaceId: space.id, containerId: container?.id ?? null }),
    [spaces, containers],
  );
  const openItem = useCallback((itemId: string) => navigation.navigate('ItemForm', { itemId }), [navigation]);

  const category = find(categories, categoryId);
  if (!category) return <GoneScreen noun="category" />;
  return (
    <ShelvesScreen
      title={category.name}
      subtitle={counted(items.length, 'item')}
      shelves={shelves}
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
