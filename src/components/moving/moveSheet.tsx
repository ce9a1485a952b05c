import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item, Space } from '../../domain/records/schemas';
import { type Place, readQuantity } from '../../domain/rules/items';
import { totalQuantity } from '../../domain/rules/moves';
import { containersIn, spacesInOrder } from '../../domain/rules/placeGroups';
import { counted, quoted } from '../../domain/text/plainText';
import { newId } from '../../services/ids';
import { moveItems } from '../../store/actions/items';
import { currentHome } from '../../store/home';
import { spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { QuantityField } from '../fields/QuantityField';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { spaceIcon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Text } from '../kit/Text';
import { List } from '../layout/List';
import { Sheet } from '../sheets/Sheet';
import { openSheet } from '../sheets/sheetStack';
import { askToAddTogether } from './askToAddTogether';
import { askContainerName } from './createContainer';

function MoveSheet({ items, onMoved }: { items: readonly Item[]; onMoved(): void }) {
  const [home] = useState(currentHome);
  const isCurrent = ({ id }: Space) => Number(id === items[0]?.spaceId);
  const spaces = [...spacesInOrder(home.spaces)].sort((a, b) => isCurrent(b) - isCurrent(a));

  const available = items.length === 1 ? totalQuantity(items) : 1;
  const [typed, setTyped] = useState(String(available));
  const quantity = readQuantity(typed);
  const error = quantity >= 1 && quantity <= available ? undefined : `Choose from 1 to ${available}`;
  const what = { ids: items.map(({ id }) => id), quantity: available > 1 ? quantity : undefined };

  async function moveTo(to: Place) {
    if (!error && (await moveItems({ ...what, to, addTo: await askToAddTogether(items, to) })).ok) onMoved();
  }

  async function packInto(spaceId: string) {
    const to = { spaceId, containerId: newId() };
    if (
      !error &&
      (await askContainerName(spaceId, (newContainerName) => moveItems({ ...what, to, newContainerName }), 'Box 1'))
    )
      onMoved();
  }

  const renderRow = ({ id: spaceId, name, icon }: Space) => (
    <View style={[shapes.card, styles.card]}>
      <View style={shapes.holder}>
        <Row title={name} icon={spaceIcon(icon)} bare onPress={() => moveTo({ spaceId, containerId: null })} />
        <Button
          kind="link"
          label="New container"
          aria-label={`New container in ${name}`}
          style={styles.pack}
          onPress={() => packInto(spaceId)}
        />
      </View>
      <View style={[shapes.wrap, styles.containers]}>
        {containersIn(home.containers, spaceId).map(({ id, name: label }) => (
          <Chip key={id} label={label} icon="archive-outline" onPress={() => moveTo({ spaceId, containerId: id })} />
        ))}
      </View>
    </View>
  );

  const header = (
    <View style={[shapes.stack, styles.header]}>
      {available > 1 && (
        <QuantityField label="How many" most={available} value={typed} error={error} onChange={setTyped} />
      )}
      <Text tone="secondary">Choose a space, or a container in it.</Text>
    </View>
  );
  return (
    <Sheet tall title={`Move ${items.length === 1 ? quoted(items[0]?.name ?? '') : counted(items.length, 'item')} to`}>
      <List rows={spaces} rowHeight={72} header={header} renderRow={renderRow} />
    </Sheet>
  );
}

/** Moves items to a space, a container or a new container, in one tap. Resolves with true once they have moved. */
export const askToMove = (items: readonly Item[]) =>
  openSheet((close) => <MoveSheet items={items} onMoved={() => close(true)} />);

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  card: { padding: 0 },
  pack: { maxWidth: '42%', marginRight: spacing.xs },
  containers: { paddingHorizontal: spacing.md },
});
