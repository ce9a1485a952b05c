import { Row } from '../../components/kit/Row';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import type { RouteProps } from '../../navigation/routes';
import { askToErase } from './components/eraseSheet';

const LINKS = [
  { title: 'Checklists', icon: 'format-list-checks' },
  { title: 'Tips', icon: 'lightbulb-on-outline' },
  { title: 'Board', icon: 'note-text-outline' },
  { title: 'Categories', icon: 'tag-outline' },
  { title: 'Backup', icon: 'content-save-outline' },
] as const;

export function MoreScreen({ navigation }: RouteProps<'Start'>) {
  return (
    <Screen title="More" leading={null}>
      <ScrollBody>
        {LINKS.map((link) => (
          <Row key={link.title} {...link} opensScreen onPress={() => navigation.navigate(link.title)} />
        ))}
        <Row title="Erase all data" icon="trash-can-outline" danger onPress={askToErase} />
        <Text variant="detail">
          Your data stays on this device, and a backup that you export is the only other copy.
        </Text>
      </ScrollBody>
    </Screen>
  );
}
