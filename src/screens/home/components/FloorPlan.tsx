import { useCallback, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { rowKey } from '../../../components/layout/rowKey';
import { useScroller } from '../../../components/layout/ScrollBody';
import type { Item, Space } from '../../../domain/records/schemas';
import { itemsBySpace } from '../../../domain/rules/placeGroups';
import { reorderSpaces } from '../../../store/actions/spaces';
import { colors } from '../../../theme/colors';
import { COLUMN, radii, spacing } from '../../../theme/metrics';
import { HOLD_MS, SpaceTile } from './SpaceTile';

const COLUMNS = 4;
/** Room for three lines of a name. */
const TILE_HEIGHT = 122;
const WALL = 3;
const OUTER_WALL = 5;

interface Props {
  spaces: Space[];
  /** The items that the tiles count. */
  items: readonly Item[];
  mapColor: string | undefined;
  editing: boolean;
  onPress(space: Space): void;
  onHold(): void;
}

export function FloorPlan({ spaces, items, onPress, ...tile }: Props) {
  // A mouse reports a click when it lets go of a dragged tile.
  const dragging = useRef(false);
  const press = useCallback((space: Space) => !dragging.current && onPress(space), [onPress]);

  const window = useWindowDimensions();
  const inside = Math.min(window.width, COLUMN) - 2 * (spacing.page + OUTER_WALL);
  const cell = Math.floor((inside - (COLUMNS - 1) * WALL) / COLUMNS);

  return (
    <View style={[styles.walls, { width: COLUMNS * cell + (COLUMNS - 1) * WALL + 2 * OUTER_WALL + 0.5 }]}>
      <Sortable.Flex
        gap={WALL}
        dragActivationDelay={HOLD_MS}
        // While editing, a finger that is already on its way still picks the tile up.
        dragActivationFailOffset={tile.editing ? window.height : 8}
        enableActiveItemSnap={false}
        activeItemScale={1.05}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={useScroller()?.scrollRef}
        onDragStart={() => {
          dragging.current = true;
          tile.onHold();
        }}
        onActiveItemDropped={() => (dragging.current = false)}
        onDragEnd={({ order, fromIndex, toIndex }) =>
          fromIndex !== toIndex && reorderSpaces(order(spaces).map(({ id }) => id))
        }
      >
        {spaces.map((space) => (
          <SpaceTile
            {...tile}
            key={rowKey(space.id)}
            onPress={press}
            space={space}
            count={itemsBySpace(items).get(space.id)?.length ?? 0}
            width={space.width * (cell + WALL) - WALL}
            height={Math.round(TILE_HEIGHT * Math.min(Math.max(1, window.fontScale), 1.15))}
          />
        ))}
      </Sortable.Flex>
    </View>
  );
}

const styles = StyleSheet.create({
  walls: {
    alignSelf: 'center',
    padding: OUTER_WALL,
    borderRadius: radii.tile + OUTER_WALL,
    backgroundColor: colors.wall,
  },
});
