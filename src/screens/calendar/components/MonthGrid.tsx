import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { IconButton } from '../../../components/kit/Button';
import { Text } from '../../../components/kit/Text';
import { Touchable } from '../../../components/kit/Touchable';
import type { Plan } from '../../../domain/records/schemas';
import { isOverdue } from '../../../domain/rules/plans';
import { longDay, monthName, monthOf, weeksOf } from '../../../domain/text/dates';
import { counted } from '../../../domain/text/plainText';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import { shapes } from '../../../theme/shapes';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MOST_DOTS = 3;
const DOT = 9;

interface Props {
  chosen: string;
  today: string;
  plansByDay: ReadonlyMap<string, readonly Plan[]>;
  onChoose(day: string): void;
  onShift(months: number): void;
}

function Day({ day, chosen, today, plansByDay, onChoose }: Props & { day: string }) {
  const plans = plansByDay.get(day) ?? [];
  const overdue = plans.filter((plan) => isOverdue(plan, today)).length;
  const planned = plans.filter(({ status }) => status === 'planned').length;
  const dots = plans
    .slice(0, MOST_DOTS)
    .map((_, index) => (index < overdue ? colors.danger : index < planned ? colors.accent : colors.success));
  const label = [
    longDay(day),
    day === today && 'today',
    counted(plans.length, 'plan'),
    overdue > 0 && `${overdue} overdue`,
  ];
  return (
    <Touchable
      testID={`day-${day}`}
      aria-label={label.filter(Boolean).join(', ')}
      selected={day === chosen}
      onPress={() => onChoose(day)}
      style={[styles.cell, styles.day]}
    >
      <View style={[styles.number, day === today && styles.today, day === chosen && styles.chosen]}>
        <Text variant="label" tone={overdue > 0 && day !== chosen ? 'danger' : 'text'} maxFontSizeMultiplier={1.3}>
          {Number(day.slice(8))}
        </Text>
      </View>
      {dots.length > 0 && (
        <Svg width={dots.length * DOT} height={DOT}>
          {dots.map((color, index) => (
            <Circle key={index} cx={(index + 0.5) * DOT} cy={DOT / 2} r={3.5} fill={color} />
          ))}
        </Svg>
      )}
    </Touchable>
  );
}

export function MonthGrid(props: Props) {
  const month = monthOf(props.chosen);
  return (
    <View style={[shapes.card, styles.card]}>
      <View style={shapes.holder}>
        <IconButton repeatable label="Previous month" icon="chevron-left" onPress={() => props.onShift(-1)} />
        <Text variant="heading" aria-live="polite" style={[shapes.fill, styles.centred]}>
          {monthName(month)}
        </Text>
        <IconButton repeatable label="Next month" icon="chevron-right" onPress={() => props.onShift(1)} />
      </View>
      <View style={shapes.holder} aria-hidden>
        {WEEKDAYS.map((name) => (
          <Text key={name} variant="detail" maxFontSizeMultiplier={1.2} style={[styles.cell, styles.centred]}>
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week, row) => (
        <View key={row} style={shapes.holder}>
          {week.map((day, column) =>
            day ? <Day key={day} {...props} day={day} /> : <View key={column} style={styles.cell} />,
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  centred: { textAlign: 'center' },
  cell: { flex: 1, minWidth: 0 },
  day: { alignItems: 'center', paddingTop: 3 },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accentText },
  chosen: { backgroundColor: colors.accent },
});
