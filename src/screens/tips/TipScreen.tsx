import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import TIPS from '../../content/tips.json';
import { findById } from '../../domain/records/recordLists';
import type { RouteProps } from '../../navigation/routes';
import { TOPICS } from './topics';

export function TipScreen({ route }: RouteProps<'Tip'>) {
  const tip = findById(TIPS, route.params.tipId);
  return (
    <Screen title="Tip" subtitle={findById(TOPICS, tip?.topic)?.name}>
      <ScrollBody>
        <Text variant="display" role="heading" aria-level={2}>
          {tip?.title}
        </Text>
        {tip?.body.split('\n\n').map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </ScrollBody>
    </Screen>
  );
}
