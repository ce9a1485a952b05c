import { useState } from 'react';

import { Chip, ChipRow } from '../../components/kit/Chip';
import { Row } from '../../components/kit/Row';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import TIPS from '../../content/tips.json';
import { findById } from '../../domain/records/recordLists';
import type { RouteProps } from '../../navigation/routes';
import { TOPICS } from './topics';

export function TipsScreen({ navigation }: RouteProps<'Tips'>) {
  const [chosen, choose] = useState<string | null>(null);
  return (
    <Screen
      title="Tips"
      toolbar={
        <ChipRow inset>
          {[{ id: null, name: 'All' }, ...TOPICS].map(({ id, name }) => (
            <Chip key={name} label={name} selected={id === chosen} onPress={() => choose(id)} />
          ))}
        </ChipRow>
      }
    >
      <List
        rows={TIPS.filter(({ topic }) => chosen === null || topic === chosen)}
        rowHeight={80}
        renderRow={({ id, title, topic }) => {
          const { name, icon } = findById(TOPICS, topic) ?? {};
          return (
            <Row
              testID="tip-row"
              title={title}
              detail={name}
              icon={icon}
              opensScreen
              onPress={() => navigation.navigate('Tip', { tipId: id })}
            />
          );
        }}
      />
    </Screen>
  );
}
