import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Space } from '../../domain/records/schemas';
import type { Place } from '../../domain/rules/items';
import { containersIn, spacesInOrder } from '../../domain/rules/placeGroups';
import { currentHome } from '../../store/home';
import { spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { spaceIcon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Text } from '../kit/Text';
import { List } from '../layout/List';
import { Sheet } from '../sheets/Sheet';
import { openSheet } from '../sheets/sheetStack';
import { createContainer } from './createContainer';

interface Props {
  title: string;
  firstSpaceId: string | undefined;
  onChoose(place: Place): void;
  onNewContainer(spaceId: string): void;
  children?: ReactNode;
}

/** Every space and container of the home, each one tap away. */
export function PlaceSheet({ title, firstSpaceId, onChoose, onNewContainer, children }: Props) {
  const [home] = useState(currentHome);
  const isFirst = ({ id }: Space) => Number(id === firstSpaceId);
  const spaces = [...spacesInOrder(home.spaces)].sort((a, b) => isFirst(b) - isFirst(a));

  const renderRow = ({ id: spaceId, name, icon }: Space) => (
    <View style={[shapes.card, styles.card]}>
      <View style={shapes.holder}>
        <Row title={name} icon={spaceIcon(icon)} bare onPress={() => onChoose({ spaceId, containerId: null })} />
        <Button
          kind="link"
          label="New container"
          aria-label={`New container in ${name}`}
          style={styles.pack}
          onPress={() => onNewContainer(spaceId)}
        />
      </View>
      <View style={[shapes.wrap, styles.containers]}>
        {containersIn(home.containers, spaceId).map(({ id, name: label }) => (
          <Chip key={id} label={label} icon="archive-outline" onPress={() => onChoose({ spaceId, containerId: id })} />
        ))}
      </View>
    </View>
  );

  const header = (
    <View style={[shapes.stack, styles.header]}>
      {children}
      <Text tone="secondary">Choose a space, or a container in it.</Text>
    </View>
  );
  return (
    <Sheet tall title={title}>
      <List rows={spaces} rowHeight={72} header={header} renderRow={renderRow} />
    </Sheet>
  );
}

export const askPlace = (title: string, firstSpaceId: string | undefined) =>
  openSheet<Place>((close) => {
    async function chooseNewContainer(spaceId: string) {
      const containerId = await createContainer(spaceId);
      if (containerId) close({ spaceId, containerId });
    }
    return (
      <PlaceSheet title={title} firstSpaceId={firstSpaceId} onChoose={close} onNewContainer={chooseNewContainer} />
    );
  });

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  card: { padding: 0 },
  pack: { maxWidth: '42%', marginRight: spacing.xs },
  containers: { paddingHorizontal: spacing.md },
});
