import { View } from 'react-native';

import { Button, IconButton } from '../../components/kit/Button';
import { spaceIcon } from '../../components/kit/Icon';
import { Row } from '../../components/kit/Row';
import { Text } from '../../components/kit/Text';
import { GoneScreen, Screen } from '../../components/layout/Screen';
import { PlanSummary } from '../../components/plans/PlanRow';
import { TaskList } from '../../components/plans/TaskList';
import { useNewTask } from '../../components/plans/useNewTask';
import { confirm } from '../../components/sheets/dialogs';
import { findById } from '../../domain/records/recordLists';
import { checklistIdOfPlan } from '../../domain/rules/plans';
import { quoted } from '../../domain/text/plainText';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/routes';
import { addPlanTask, deletePlan, markPlanDone, reopenPlan } from '../../store/actions/plans';
import { type Outcome, useHome } from '../../store/home';
import { colors } from '../../theme/colors';
import { shapes } from '../../theme/shapes';

export function PlanScreen({ navigation, route }: RouteProps<'Plan'>) {
  const { planId } = route.params;
  const plan = useHome((home) => findById(home.plans, planId));
  const category = useHome((home) => findById(home.categories, plan?.categoryId));
  const space = useHome((home) => findById(home.spaces, plan?.spaceId));
  const checklistId = useHome((home) => checklistIdOfPlan(home, planId));
  const newTask = useNewTask(planId, (text) => addPlanTask(planId, text));
  const today = useToday();
  if (!plan) return <GoneScreen noun="plan" />;

  const leaveIfSaved = ({ ok }: Outcome) => ok && navigation.isFocused() && navigation.goBack();
  const finish = async () => (await newTask.addIfTyped()).ok && markPlanDone(plan).then(leaveIfSaved);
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
        <>
          {newTask.field}
          {plan.status === 'planned' ? (
            <Button label="Mark done" onPress={finish} />
          ) : (
            <Button kind="plain" label="Reopen" onPress={() => reopenPlan(plan)} />
          )}
        </>
      }
    >
      <TaskList
        checklistId={checklistId}
        header={
          <>
            <View style={shapes.card}>
              <Text variant="title">{plan.title}</Text>
              <PlanSummary plan={plan} today={today} />
            </View>
            {space && (
              <Row
                title={space.name}
                icon={spaceIcon(space.icon)}
                opensScreen
                onPress={() => navigation.navigate('Space', { spaceId: space.id })}
              />
            )}
            {plan.note ? <Text tone="secondary">{plan.note}</Text> : null}
          </>
        }
      />
    </Screen>
  );
}
