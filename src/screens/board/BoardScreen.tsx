import { useMemo } from 'react';

import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Row } from '../../components/kit/Row';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { newestFirst } from '../../domain/rules/posts';
import { momentOfInstant, shortDate } from '../../domain/text/dates';
import type { RouteProps } from '../../navigation/routes';
import { useHome } from '../../store/home';

export function BoardScreen({ navigation }: RouteProps<'Board'>) {
  const posts = useHome((home) => home.posts);
  const rows = useMemo(() => newestFirst(posts), [posts]);
  return (
    <Screen title="Board" footer={<Button label="+ Post" onPress={() => navigation.navigate('PostEditor', {})} />}>
      <List
        rows={rows}
        rowHeight={70}
        empty={
          <EmptyState
            icon="note-text-outline"
            title="Write your first organizing idea"
            hint="Keep your methods and house rules where everyone can read them."
          />
        }
        renderRow={({ id, title, tag, createdAt }) => (
          <Row
            testID="post-row"
            title={title}
            detail={[tag, shortDate(momentOfInstant(createdAt))].filter(Boolean).join(' · ')}
            opensScreen
            onPress={() => navigation.navigate('PostEditor', { postId: id })}
          />
        )}
      />
    </Screen>
  );
}
