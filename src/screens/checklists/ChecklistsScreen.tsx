import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { ProgressBar } from '../../components/kit/ProgressBar';
import { Row, SectionTitle } from '../../components/kit/Row';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import type { Checklist } from '../../domain/records/schemas';
import { checklistsByCategory, progressOf, tasksOf } from '../../domain/rules/checklists';
import type { RouteProps } from '../../navigation/routes';
import { useHome } from '../../store/home';
import { openChecklistForm } from './components/checklistForm';

export function ChecklistsScreen({ navigation }: RouteProps<'Checklists'>) {
  const home = useHome((snapshot) => snapshot);
  const rows = checklistsByCategory(home).flatMap(
    ({ category, lists }): (Checklist | { id: string; heading: string })[] => [
      { id: `category/${category?.id}`, heading: category?.name ?? 'No category' },
      ...lists,
    ],
  );
  const open = (checklistId?: string) => checklistId && navigation.navigate('Checklist', { checklistId });

  return (
    <Screen title="Checklists" footer={<Button label="+ Checklist" onPress={() => openChecklistForm().then(open)} />}>
      <List
        rows={rows}
        rowHeight={72}
        empty={
          <EmptyState
            icon="format-list-checks"
            title="No checklists yet"
            hint="Write your own, or start from a template such as the fridge clean-out."
          />
        }
        renderRow={(row) =>
          'heading' in row ? (
            <SectionTitle>{row.heading}</SectionTitle>
          ) : (
            <Row testID="checklist-row" title={row.name} opensScreen onPress={() => open(row.id)}>
              <ProgressBar {...progressOf(tasksOf(home.checklistItems, row.id))} />
            </Row>
          )
        }
      />
    </Screen>
  );
}
