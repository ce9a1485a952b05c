import { StyleSheet, View } from 'react-native';

import { openCategorize } from '../../components/categories/categorizeSheet';
import { createCategory } from '../../components/categories/categoryForm';
import { Button, IconButton } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { categoryIcon } from '../../components/kit/Icon';
import { Row } from '../../components/kit/Row';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { countByCategory } from '../../domain/rules/categories';
import { counted } from '../../domain/text/plainText';
import type { RouteProps } from '../../navigation/routes';
import { useHome } from '../../store/home';
import { spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { showCategoryMenu } from './categoryMenu';

export function CategoriesScreen({ navigation }: RouteProps<'Categories'>) {
  const items = useHome((home) => home.items);
  const categories = useHome((home) => home.categories);
  const rows = countByCategory(categories, items)
    .filter(({ category, count }) => count > 0 || categories.includes(category))
    .map((entry) => ({ ...entry, id: entry.category.id }));
  const unsorted = items.filter(({ categoryId }) => categoryId === null);

  return (
    <Screen title="Categories" footer={<Button label="+ Category" onPress={createCategory} />}>
      <List
        rows={rows}
        rowHeight={70}
        header={
          unsorted.length > 0 && (
            <Row
              title="No category"
              detail={counted(unsorted.length, 'item')}
              icon="tag-off-outline"
              opensScreen
              style={styles.unsorted}
              onPress={() => openCategorize(unsorted)}
            />
          )
        }
        empty={<EmptyState icon="tag-outline" title="No categories" hint="Add one to group things across spaces." />}
        renderRow={({ id, category, count }) => (
          <View testID="category-row" style={[shapes.card, shapes.holder]}>
            <Row
              bare
              title={category.name}
              detail={counted(count, 'item')}
              icon={categoryIcon(id)}
              color={category.color}
              onPress={() => navigation.navigate('Category', { categoryId: id })}
            />
            {categories.includes(category) && (
              <IconButton
                label={`Options for ${category.name}`}
                icon="dots-horizontal"
                onPress={() => showCategoryMenu(category)}
              />
            )}
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ unsorted: { marginBottom: spacing.sm } });
