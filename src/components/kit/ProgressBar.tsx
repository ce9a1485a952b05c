import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { percentOf, type Progress } from '../../domain/rules/checklists';
import { colors } from '../../theme/colors';
import { shapes } from '../../theme/shapes';
import { Text } from './Text';

export function ProgressBar({ done, total }: Progress) {
  if (total === 0) return <Text variant="detail">No tasks</Text>;
  const percent = percentOf({ done, total });
  return (
    <View testID="progress" style={[shapes.row, styles.line]}>
      <View
        role="progressbar"
        aria-label="Progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={shapes.fill}
      >
        <Svg width="100%" height={8}>
          <Rect width="100%" height={8} rx={4} fill={colors.separator} />
          <Rect width={`${percent}%`} height={8} rx={4} fill={done === total ? colors.success : colors.accent} />
        </Svg>
      </View>
      <Text variant="detail">{`${done}/${total}`}</Text>
      <Text variant="label">{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingTop: 2 } });
