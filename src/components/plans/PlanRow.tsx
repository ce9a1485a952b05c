import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { findById } from '../../domain/records/recordLists';
import type { Plan } from '../../domain/records/schemas';
import { progressOf } from '../../domain/rules/checklists';
import { isOverdue, tasksOfPlan } from '../../domain/rules/plans';
import { shortDay } from '../../domain/text/dates';
import { useHome } from '../../store/home';
import { ProgressBar } from '../kit/ProgressBar';
import { Row } from '../kit/Row';
import { Text } from '../kit/Text';

/** When and where a plan happens, whether it is overdue or done, and how far along it is. */
export function PlanSummary({ plan, today, spaceName }: { plan: Plan; today: string; spaceName?: string }) {
  const progress = useHome(useShallow((home) => progressOf(tasksOfPlan(home, plan.id))));
  const overdue = isOverdue(plan, today);
  const done = plan.status === 'done';
  const when = [overdue && 'Overdue', done && 'Done', plan.date === today ? 'Today' : shortDay(plan.date), plan.time];
  const where = [spaceName, plan.repeat !== 'none' && `Repeats ${plan.repeat}`].filter(Boolean).join(' · ');
  return (
    <>
      <Text variant="label" tone={overdue ? 'danger' : done ? 'success' : 'accentText'}>
        {when.filter(Boolean).join(' · ')}
      </Text>
      {where ? <Text variant="detail">{where}</Text> : null}
      <ProgressBar {...progress} />
    </>
  );
}

interface Props {
  plan: Plan;
  today: string;
  onOpen(planId: string): void;
}

export const PLAN_ROW_HEIGHT = 108;

export const PlanRow = memo(function PlanRow({ plan, today, onOpen }: Props) {
  const spaceName = useHome((home) => findById(home.spaces, plan.spaceId)?.name);
  return (
    <Row testID="plan-row" title={plan.title} opensScreen onPress={() => onOpen(plan.id)}>
      <PlanSummary plan={plan} today={today} spaceName={spaceName} />
    </Row>
  );
});
