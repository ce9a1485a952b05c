import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useState } from 'react';

import { ImportButton } from '../../components/backup/ImportButton';
import { CategorizePrompt } from '../../components/categories/CategorizePrompt';
import { useCategoryFilter } from '../../components/categories/useCategoryFilter';
import { Button, ButtonRow, IconButton } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { categoryIcon } from '../../components/kit/Icon';
import { Row } from '../../components/kit/Row';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import type { Space } from '../../domain/records/schemas';
import { spacesInOrder } from '../../domain/rules/placeGroups';
import { counted } from '../../domain/text/plainText';
import { useBackButton } from '../../hooks/useBackButton';
import type { RouteProps, TabRoutes } from '../../navigation/routes';
import { addStarterSpaces } from '../../store/actions/spaces';
import { useHome } from '../../store/home';
import { BackupReminder } from './components/BackupReminder';
import { CategoryChips } from './components/CategoryChips';
import { FloorPlan } from './components/FloorPlan';
import { showSpaceMenu } from './components/spaceMenu';

export function HomeScreen({ navigation }: RouteProps<'Start'>) {
  const spaces = useHome((home) => spacesInOrder(home.spaces));
  const items = useHome((home) => home.items);
  const { inUse, chosen, shown, choose } = useCategoryFilter(items);

  const [editMode, setEditMode] = useState(false);
  const editing = editMode && spaces.length > 0;
  const startEditing = useCallback(() => setEditMode(true), []);
  const stopEditing = useCallback(() => setEditMode(false), []);
  useBackButton(editing, stopEditing);
  // A form that covers the tabs, as for a rename, leaves edit mode on. A tap on the tab ends it.
  useEffect(
    () => navigation.getParent<BottomTabNavigationProp<TabRoutes>>().addListener('tabPress', stopEditing),
    [navigation, stopEditing],
  );

  const openTile = useCallback(
    (space: Space) =>
      editing
        ? showSpaceMenu(space, () => navigation.navigate('SpaceForm', { spaceId: space.id }))
        : navigation.navigate('Space', { spaceId: space.id, categoryId: chosen?.id }),
    [editing, navigation, chosen],
  );
  const addSpace = <IconButton label="Add space" icon="plus" onPress={() => navigation.navigate('SpaceForm', {})} />;

  const addSeveral = () => navigation.navigate('AddSeveral');

  if (spaces.length === 0) {
    const create = () => addStarterSpaces().then(stopEditing);
    return (
      <Screen
        title="Home"
        leading={null}
        actions={addSpace}
        footer={<Button label="Create starter spaces" onPress={create} />}
      >
        <ScrollBody>
          <EmptyState
            icon="floor-plan"
            title="Where did I put it?"
            hint="Lay out your home, note what is in each space, and find anything in seconds. Start with eight common spaces, add your own with +, or paste a list that you already have."
          />
          <Button kind="plain" label="Add several" icon="playlist-plus" onPress={addSeveral} />
          <ImportButton label="Restore a backup" />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      title="Home"
      subtitle={
        chosen
          ? `${chosen.name}: ${counted(shown.length, 'item')}`
          : `${counted(items.length, 'item')} in ${counted(spaces.length, 'space')}`
      }
      leading={null}
      actions={
        <>
          <Button kind="link" label={editing ? 'Done' : 'Edit'} onPress={editing ? stopEditing : startEditing} />
          {addSpace}
        </>
      }
      footer={
        <ButtonRow>
          <Button kind="plain" label="Add several" icon="playlist-plus" onPress={addSeveral} />
          <Button label="+ Item" onPress={() => navigation.navigate('ItemForm', {})} />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <FloorPlan
          spaces={spaces}
          items={shown}
          mapColor={chosen?.color}
          editing={editing}
          onPress={openTile}
          onHold={startEditing}
          onAddSpace={(beforeSpaceId) => navigation.navigate('SpaceForm', { beforeSpaceId })}
        />
        {editing && (
          <Text tone="secondary">Hold a tile and drag to move it. Tap one to rename, resize or delete it.</Text>
        )}
        {!editing && items.length === 0 && <Text tone="secondary">Tap a space and add what you keep there.</Text>}
        {!editing && inUse.length > 0 && <CategoryChips inUse={inUse} chosenId={chosen?.id} onChoose={choose} />}
        {!editing && chosen && (
          <Row
            title={`See all in ${chosen.name}`}
            icon={categoryIcon(chosen.id)}
            color={chosen.color}
            opensScreen
            onPress={() => navigation.navigate('Category', { categoryId: chosen.id })}
          />
        )}
        {!editing && !chosen && <CategorizePrompt items={items} />}
        {!editing && <BackupReminder onOpen={() => navigation.navigate('Backup')} />}
      </ScrollBody>
    </Screen>
  );
}
