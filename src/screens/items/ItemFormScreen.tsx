import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuantityField } from '../../components/fields/QuantityField';
import { CategoryPicker, PlacePickers } from '../../components/fields/recordPickers';
import { TextField } from '../../components/fields/TextField';
import { Button, IconButton } from '../../components/kit/Button';
import { Checkbox } from '../../components/kit/Checkbox';
import { Row } from '../../components/kit/Row';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';
import { askToPutBack } from '../../components/moving/putBackSheet';
import { confirm } from '../../components/sheets/dialogs';
import { LIMITS } from '../../domain/records/limits';
import type { Item } from '../../domain/records/schemas';
import { isSamePlace, placeName } from '../../domain/rules/items';
import { waysBack } from '../../domain/rules/putBack';
import { quoted } from '../../domain/text/plainText';
import type { RouteProps, TabName } from '../../navigation/routes';
import { deleteItems } from '../../store/actions/items';
import { currentHome } from '../../store/home';
import { spotlight } from '../../store/spotlight';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { NameHints } from './components/NameHints';
import { useItemForm } from './hooks/useItemForm';

export function ItemFormScreen({ navigation, route }: RouteProps<'ItemForm'>) {
  const form = useItemForm(route.params);
  const { item, values, fields, errors, change } = form;
  const leave = useLeaveGuard(form);
  const nameInput = useRef<{ focus(): void }>(null);

  const save = () => form.save(leave);
  function addAnother() {
    nameInput.current?.focus();
    return form.saveAndAddAnother();
  }

  async function remove({ id, name }: Item) {
    const question = {
      title: `Delete ${quoted(name)}?`,
      message: 'It will no longer turn up in its space or in searches.',
    };
    if ((await confirm(question)) && (await deleteItems([id])).ok) leave();
  }

  const [wayBack] = item?.movedAt && isSamePlace(item, values) ? waysBack(currentHome(), [item]) : [];
  async function putBack(moved: Item) {
    // What has been typed goes back with the item, which may be added to another there.
    if (form.dirty && wayBack?.to && wayBack.record === moved) {
      change(wayBack.to);
      await save();
    } else if ((await askToPutBack([moved])) && !form.dirty) leave();
  }

  function showInSpace({ id, spaceId }: Item) {
    const [tabs] = navigation.getState().routes;
    const tab = ((tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Home') as TabName;
    navigation.popTo('Tabs', { screen: tab, params: { screen: 'Space', params: { spaceId } } });
    spotlight([id]);
  }

  return (
    <Screen
      title={item ? 'Edit item' : 'New item'}
      actions={
        item && (
          <IconButton label="Delete" icon="trash-can-outline" color={colors.danger} onPress={() => remove(item)} />
        )
      }
      footer={
        <View style={shapes.row}>
          {!item && <Button kind="plain" label="Save and add another" style={styles.another} onPress={addAnother} />}
          <Button label="Save" style={shapes.fill} onPress={save} />
        </View>
      }
    >
      <ScrollBody>
        {item && (
          <Row
            title={placeName(currentHome(), item)}
            detail="Show in space"
            icon="map-marker-outline"
            opensScreen
            onPress={() => showInSpace(item)}
          />
        )}
        {item && wayBack && (
          <Button
            kind="link"
            label={wayBack.to ? `Put back in ${placeName(currentHome(), wayBack.to)}` : 'Put back'}
            aria-label="Put back"
            icon="arrow-u-left-top"
            style={styles.putBack}
            onPress={() => putBack(item)}
          />
        )}
        <TextField
          ref={nameInput}
          label="Name"
          autoFocus={!item}
          enterKeyHint={item ? 'done' : 'next'}
          limit={LIMITS.itemName}
          value={values.name}
          error={errors.name}
          onChangeText={(name) => change({ name })}
          onSubmitEditing={item ? save : addAnother}
        />
        {values.name.trim() !== '' && values.name !== item?.name && (
          <NameHints
            name={values.name}
            itemId={form.id}
            onComplete={(name) => {
              change({ name });
              nameInput.current?.focus();
            }}
            onOpen={(itemId) => navigation.push('ItemForm', { itemId })}
          />
        )}
        <PlacePickers place={values} error={errors.spaceId} onChange={change} />
        <CategoryPicker
          value={fields.categoryId}
          note={form.suggested ? 'Suggested' : undefined}
          onChange={(categoryId) => change({ categoryId })}
        />
        <View style={styles.pair}>
          <View style={shapes.fill}>
            <QuantityField
              value={values.quantity}
              error={errors.quantity}
              onChange={(quantity) => change({ quantity })}
            />
          </View>
          <Checkbox label="Seasonal" checked={fields.seasonal} onChange={form.setSeasonal} style={styles.flag} />
        </View>
        <TextField
          label="Memo"
          multiline
          placeholder="e.g. top shelf, behind the jars"
          limit={LIMITS.memo}
          value={values.memo}
          error={errors.memo}
          onChangeText={(memo) => change({ memo })}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  putBack: { justifyContent: 'flex-start', marginVertical: -spacing.sm },
  another: { flex: 1.5, alignSelf: 'stretch' },
  pair: { flexDirection: 'row', alignItems: 'flex-start', gap: 20 },
  flag: { flex: 0.9, marginTop: 26 },
});
