import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { Button, IconButton } from '../../components/kit/Button';
import { Chip, ChipRow } from '../../components/kit/Chip';
import { EmptyState } from '../../components/kit/EmptyState';
import { List, type ListHandle } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { useScrollToRow } from '../../components/layout/useScrollToRow';
import { PLAN_ROW_HEIGHT, PlanRow } from '../../components/plans/PlanRow';
import { donePlans, upcomingPlans } from '../../domain/rules/plans';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/routes';
import { currentHome, useHome } from '../../store/home';
import { useSpotlight } from '../../store/spotlight';

const VIEWS = {
  Upcoming: { select: upcomingPlans, title: 'Nothing planned', hint: 'Tap + to plan what to tidy, and when.' },
  Done: { select: donePlans, title: 'No finished plans yet', hint: 'Plans that you mark done are kept here.' },
};

export function PlannerScreen({ navigation }: RouteProps<'Start'>) {
  const plans = useHome((home) => home.plans);
  const today = useToday();
  const [view, setView] = useState<keyof typeof VIEWS>('Upcoming');
  const { select, ...empty } = VIEWS[view];
  const rows = useMemo(() => select(plans), [select, plans]);
  // A plan that was just saved must be seen, whichever of the two lists it is in.
  const list = useRef<ListHandle>(null);
  const lit = useSpotlight(({ ids }) => plans.find(({ id }) => ids.has(id)));
  useEffect(
    () =>
      useSpotlight.subscribe(({ ids }) => {
        const saved = currentHome().plans.find(({ id }) => ids.has(id));
        if (saved) setView(saved.status === 'done' ? 'Done' : 'Upcoming');
      }),
    [],
  );
  const litIndex = lit ? rows.indexOf(lit) : -1;
  useScrollToRow(list, litIndex);
  const openPlan = useCallback((planId: string) => navigation.navigate('Plan', { planId }), [navigation]);

  return (
    <Screen
      title="Planner"
      leading={null}
      actions={
        <>
          <Button kind="link" label="Checklists" onPress={() => navigation.navigate('Checklists')} />
          <IconButton label="Add plan" icon="plus" onPress={() => navigation.navigate('PlanForm', {})} />
        </>
      }
      toolbar={
        <ChipRow inset>
          {(['Upcoming', 'Done'] as const).map((name) => (
            <Chip key={name} label={name} selected={name === view} onPress={() => setView(name)} />
          ))}
        </ChipRow>
      }
    >
      <List
        key={view}
        ref={list}
        rows={rows}
        rowHeight={PLAN_ROW_HEIGHT}
        renderRow={(plan) => <PlanRow plan={plan} today={today} onOpen={openPlan} />}
        empty={<EmptyState icon="clipboard-check-outline" {...empty} />}
      />
    </Screen>
  );
}
