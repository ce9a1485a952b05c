import { StyleSheet, View } from 'react-native';

import type { Space } from '../../domain/records/schemas';
import type { Place } from '../../domain/rules/items';
import { containersIn, spacesInOrder } from '../../domain/rules/placeGroups';
import { currentHome } from '../../store/home';
import { spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { IconButton } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { spaceIcon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Text } from '../kit/Text';
import { List } from '../layout/List';
import { Sheet } from '../sheets/Sheet';
import { openSheet } from '../sheets/sheetStack';
import { createContainer } from './createContainer';

/** Asks for a space or a container in it, in one tap. */
export function askPlace(title: string, firstSpaceId: string | undefined) {
  const home = currentHome();
  const isFirst = ({ id }: Space) => Number(id === firstSpaceId);
  const spaces = [...spacesInOrder(home.spaces)].sort((a, b) => isFirst(b) - isFirst(a));

  return openSheet<Place>((close) => {
    function renderRow({ id: spaceId, name, icon }: Space) {
      async function intoNewContainer() {
        const containerId = await createContainer(spaceId);
        if (containerId) close({ spaceId, containerId });
      }
      return (
        <View style={[shapes.card, styles.card]}>
          <View style={shapes.holder}>
            <Row title={name} icon={spaceIcon(icon)} bare onPress={() => close({ spaceId, containerId: null })} />
            <IconButton label={`New container in ${name}`} icon="archive-plus-outline" onPress={intoNewContainer} />
          </View>
          <View style={[shapes.wrap, styles.containers]}>
            {containersIn(home.containers, spaceId).map(({ id, name: label }) => (
              <Chip key={id} label={label} icon="archive-outline" onPress={() => close({ spaceId, containerId: id })} />
            ))}
          </View>
        </View>
      );
    }
    const header = (
      <Text tone="secondary" style={styles.hint}>
        Choose a space, or a container in it.
      </Text>
    );
    return (
      <Sheet tall title={title}>
        <List rows={spaces} rowHeight={72} header={header} renderRow={renderRow} />
      </Sheet>
    );
  });
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.md },
  card: { padding: 0 },
  containers: { paddingHorizontal: spacing.md },
});
