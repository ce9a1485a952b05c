import { View } from 'react-native';

import { Button, IconButton } from '../../components/kit/Button';
import { Text } from '../../components/kit/Text';
import { GoneScreen, Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PlanSummary } from '../../components/plans/PlanRow';
import { TaskList } from '../../components/plans/TaskList';
import { confirm } from '../../components/sheets/dialogs';
import { findById } from '../../domain/records/recordLists';
import { tasksOfPlan } from '../../domain/rules/plans';
import { quoted } from '../../domain/text/plainText';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/routes';
import { addPlanTask, deletePlan, markPlanDone } from '../../store/actions/plans';
import { type Outcome, useHome } from '../../store/home';
import { colors } from '../../theme/colors';
import { shapes } from '../../theme/shapes';

export function PlanScreen({ navigation, route }: RouteProps<'Plan'>) {
  const { planId } = route.params;
  const plan = useHome((home) => findById(home.plans, planId));
  const category = useHome((home) => findById(home.categories, plan?.categoryId));
  const tasks = useHome((home) => tasksOfPlan(home, planId));
  const today = useToday();
  if (!plan) return <GoneScreen noun="plan" />;

  const leaveIfSaved = ({ ok }: Outcome) => ok && navigation.isFocused() && navigation.goBack();
  const remove = async () =>
    (await confirm({ title: `Delete ${quoted(plan.title)}?`, message: 'Its tasks are deleted with it.' })) &&
    deletePlan(plan).then(leaveIfSaved);

  return (
    <Screen
      title="Plan"
      subtitle={category?.name}
      actions={
        <>
          <Button kind="link" label="Edit" onPress={() => navigation.navigate('PlanForm', { planId })} />
          <IconButton label="Delete" icon="trash-can-outline" color={colors.danger} onPress={remove} />
        </>
      }
      footer={
        plan.status === 'planned' && <Button label="Mark done" onPress={() => markPlanDone(plan).then(leaveIfSaved)} />
      }
    >
      <ScrollBody>
        <View style={shapes.card}>
          <Text variant="title">{plan.title}</Text>
          <PlanSummary plan={plan} today={today} />
        </View>
        {plan.note ? <Text tone="secondary">{plan.note}</Text> : null}
        <TaskList ownerId={planId} tasks={tasks} onAdd={(text) => addPlanTask(planId, text)} />
      </ScrollBody>
    </Screen>
  );
}
