import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_COLORS } from '../../content/builtInCategories';
import { LIMITS } from '../../domain/records/limits';
import type { Category } from '../../domain/records/schemas';
import { type CategoryFields, freshColor } from '../../domain/rules/categories';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useForm } from '../../hooks/useForm';
import { saveCategory } from '../../store/actions/categories';
import { currentHome } from '../../store/home';
import { radii } from '../../theme/metrics';
import { Swatches } from '../fields/Swatches';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../sheets/FormSheet';
import { openSheet } from '../sheets/sheetStack';

function CategoryForm({ categoryId, onSaved }: { categoryId?: string; onSaved(id: string): void }) {
  const category = useEditedRecord('categories', categoryId);
  const [unusedColor] = useState(() => freshColor(currentHome().categories));
  const { id, values, errors, dirty, change, submit } = useForm<CategoryFields>(
    { name: category?.name ?? '', color: category?.color ?? unusedColor },
    { recordId: category?.id },
  );
  const save = () =>
    submit(
      (edit) => saveCategory(id, edit),
      () => onSaved(id),
    );
  const swatches = CATEGORY_COLORS.map(({ name, color }) => ({
    value: color,
    label: name,
    picture: <View style={[styles.dot, { backgroundColor: color }]} />,
  }));

  return (
    <FormSheet title={category ? 'Edit category' : 'New category'} dirty={dirty} onSave={save}>
      <TextField
        label="Name"
        autoFocus={!category}
        limit={LIMITS.categoryName}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => change({ name })}
        onSubmitEditing={save}
      />
      <Swatches label="Color" options={swatches} value={values.color} onChange={(color) => change({ color })} />
    </FormSheet>
  );
}

/** Resolves with the new category's id. */
export const createCategory = () => openSheet<string>((close) => <CategoryForm onSaved={close} />);

export const editCategory = (category: Category) =>
  openSheet<string>((close) => <CategoryForm categoryId={category.id} onSaved={close} />);

const styles = StyleSheet.create({ dot: { width: 34, height: 34, borderRadius: radii.pill } });
