import { useCallback, useMemo, useState } from 'react';

import { ItemListScreen } from '../../components/items/ItemListScreen';
import type { SectionActions } from '../../components/items/SectionHeader';
import { ShareListButton } from '../../components/items/ShareListButton';
import { Button, ButtonRow } from '../../components/kit/Button';
import { Chip, ChipRow } from '../../components/kit/Chip';
import { EmptyState } from '../../components/kit/EmptyState';
import { categoryIcon } from '../../components/kit/Icon';
import { GoneScreen } from '../../components/layout/Screen';
import { ContainerMenuButton } from '../../components/moving/ContainerMenuButton';
import { builtInKeyOf, clearOutPlanFor, viewsOf } from '../../domain/listings/categoryViews';
import { findById } from '../../domain/records/recordLists';
import { inCategory, listedCategories } from '../../domain/rules/categories';
import { fitInOneItem } from '../../domain/rules/moves';
import { counted } from '../../domain/text/plainText';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/routes';
import { useHome } from '../../store/home';
import { askToGather } from './askToGather';

export function CategoryScreen({ navigation, route }: RouteProps<'Category'>) {
  const { categoryId } = route.params;
  const home = useHome((snapshot) => snapshot);
  const today = useToday();
  const items = useMemo(() => home.items.filter(inCategory(home.categories, categoryId)), [home, categoryId]);

  const views = viewsOf(builtInKeyOf(home, categoryId));
  const [viewName, setViewName] = useState<string>();
  const view = views.find(({ name }) => name === viewName) ?? views[0];
  const sections = useMemo(() => view.sectionsOf(items, home), [view, items, home]);
  const openItem = useCallback((itemId: string) => navigation.navigate('ItemForm', { itemId }), [navigation]);
  const sectionActions = useCallback<SectionActions>(
    ({ title, container, items: inside }, { select }) => (
      <>
        {view.action === 'select' && (
          <Button kind="link" label="Select" aria-label={`Select all in ${title}`} onPress={select} />
        )}
        {view.action === 'gather' && fitInOneItem(inside) && (
          <Button kind="link" label="Gather" aria-label={`Gather ${title}`} onPress={() => askToGather(inside)} />
        )}
        {container && <ContainerMenuButton container={container} />}
      </>
    ),
    [view.action],
  );

  const category = findById(listedCategories(home.categories), categoryId);
  if (!category) return <GoneScreen noun="category" />;

  // The page of flagged items outlives the Seasonal category.
  const preset = home.categories.includes(category) ? { categoryId } : { seasonal: true };
  return (
    <ItemListScreen
      title={category.name}
      subtitle={view.summaryOf?.(sections) ?? counted(items.length, 'item')}
      sections={sections}
      listKey={view.name}
      categoryId={categoryId}
      detailOf={(item) => view.detailOf?.(item, home, today)}
      onOpenItem={openItem}
      actions={
        sections.length > 0 && (
          <ShareListButton title={category.name} items={sections.flatMap((section) => section.items)} />
        )
      }
      toolbar={
        <ChipRow inset>
          {views.map(({ name }) => (
            <Chip key={name} label={name} selected={name === view.name} onPress={() => setViewName(name)} />
          ))}
        </ChipRow>
      }
      sectionActions={sectionActions}
      empty={
        <EmptyState
          icon={categoryIcon(categoryId)}
          title="Nothing in this category yet"
          hint="Choose it when you add or edit an item."
        />
      }
      footer={
        <ButtonRow>
          <Button
            kind="plain"
            label="Plan a clear-out"
            onPress={() => navigation.navigate('PlanForm', { start: clearOutPlanFor(home, category) })}
          />
          <Button label="+ Item" onPress={() => navigation.navigate('ItemForm', preset)} />
        </ButtonRow>
      }
    />
  );
}
