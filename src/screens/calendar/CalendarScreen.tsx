import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../components/kit/Button';
import { SectionTitle } from '../../components/kit/Row';
import { Text } from '../../components/kit/Text';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { PLAN_ROW_HEIGHT, PlanRow } from '../../components/plans/PlanRow';
import { plansAfter, plansByDay } from '../../domain/rules/plans';
import { longDay, monthOf, shiftMonth } from '../../domain/text/dates';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/routes';
import { useHome } from '../../store/home';
import { spacing } from '../../theme/metrics';
import { MonthGrid } from './components/MonthGrid';

const COMING_NEXT = 3;

export function CalendarScreen({ navigation }: RouteProps<'Start'>) {
  const plans = useHome((home) => home.plans);
  const today = useToday();
  const [picked, pick] = useState<string | null>(null);
  const day = picked ?? today;
  const ofDay = plansByDay(plans).get(day);
  const rows = useMemo(() => ofDay ?? plansAfter(plans, day).slice(0, COMING_NEXT), [ofDay, plans, day]);
  const openPlan = useCallback((planId: string) => navigation.navigate('Plan', { planId }), [navigation]);

  function shift(months: number) {
    const month = shiftMonth(monthOf(day), months);
    pick(month === monthOf(today) ? null : `${month}-01`);
  }

  return (
    <Screen
      title="Calendar"
      leading={null}
      actions={
        <>
          {day !== today && <Button kind="link" label="Today" onPress={() => pick(null)} />}
          <IconButton
            label="Add plan"
            icon="plus"
            onPress={() => navigation.navigate('PlanForm', { start: { date: day } })}
          />
        </>
      }
    >
      <List
        rows={rows}
        rowHeight={PLAN_ROW_HEIGHT}
        renderRow={(plan) => <PlanRow plan={plan} today={today} onOpen={openPlan} />}
        header={
          <View style={styles.header}>
            <MonthGrid chosen={day} today={today} plansByDay={plansByDay(plans)} onChoose={pick} onShift={shift} />
            <SectionTitle>{longDay(day)}</SectionTitle>
            {!ofDay && <Text tone="secondary">No plans on this day. Tap + to add one.</Text>}
            {!ofDay && rows.length > 0 && <SectionTitle>Coming next</SectionTitle>}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs, paddingBottom: spacing.sm } });
