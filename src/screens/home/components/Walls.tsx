import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type Plot, wallsOf } from '../../../domain/floorPlan/layout';
import { colors } from '../../../theme/colors';

const OUTER_WALL = 6;
const INNER_WALL = 3;
const OPENINGS = { door: 26, window: 32 };

interface Props {
  plots: readonly Plot[];
  cell: { width: number; height: number };
}

function pathsOf({ plots, cell }: Props) {
  const paths = { outer: '', inner: '', windows: '' };
  for (const { row, column, side, isOuter, opening } of wallsOf(plots)) {
    const [x, y] = [OUTER_WALL + column * cell.width, OUTER_WALL + row * cell.height];
    const length = side === 'top' ? cell.width : cell.height;
    const stretch = (from: number, to: number) =>
      side === 'top' ? `M${x + from} ${y}H${x + to}` : `M${x} ${y + from}V${y + to}`;
    const gap = opening ? OPENINGS[opening] : 0;
    // Inner doors stand off centre, to one side and then the other, as they do in a house.
    const start = (length - gap) * (isOuter ? 0.5 : (row + column) % 2 ? 0.8 : 0.2);
    paths[isOuter ? 'outer' : 'inner'] +=
      opening === 'door' ? stretch(0, start) + stretch(start + gap, length) : stretch(0, length);
    if (opening === 'window') paths.windows += stretch(start, start + gap);
  }
  return paths;
}

/** The walls of the plan, with their doorways and windows, drawn over the rooms. */
export const Walls = memo(function Walls(props: Props) {
  const { outer, inner, windows } = pathsOf(props);
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Path d={inner} stroke={colors.wall} strokeWidth={INNER_WALL} strokeLinecap="square" />
        <Path d={outer} stroke={colors.wall} strokeWidth={OUTER_WALL} strokeLinecap="square" />
        <Path d={windows} stroke={colors.window} strokeWidth={OUTER_WALL - 2} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: -OUTER_WALL,
    bottom: -OUTER_WALL,
    left: -OUTER_WALL,
    right: -OUTER_WALL,
    pointerEvents: 'none',
  },
});
