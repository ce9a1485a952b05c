import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/kit/Button';
import { SectionTitle } from '../../../components/kit/Row';
import { Text } from '../../../components/kit/Text';
import type { Answer } from '../../../domain/search/search';
import { counted } from '../../../domain/text/plainText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/metrics';

interface Props {
  query: string;
  answer: Answer;
  /** How many of the answer's items pass the space filter. */
  shown: number;
  onClearFilter(): void;
}

export function ResultsHeader({ query, answer, shown, onClearFilter }: Props) {
  const found = !answer.close && shown > 0;
  const summary = found ? counted(shown, 'result') : `Nothing found for '${query}'`;
  const hidden = shown === 0 ? answer.items.length : 0;
  useAnnouncement(summary);
  return (
    <View aria-live="polite" style={styles.header}>
      <Text variant={found ? 'label' : 'row'} tone={found ? 'secondary' : 'text'} numberOfLines={4}>
        {summary}
      </Text>
      {hidden > 0 && (
        <>
          <Text tone="secondary">{`The space filter hides ${counted(hidden, answer.close ? 'close match' : 'match')} in other spaces.`}</Text>
          <Button kind="plain" label="Clear filter" onPress={onClearFilter} />
        </>
      )}
      {answer.close && shown > 0 && <SectionTitle>Close matches</SectionTitle>}
      {answer.items.length === 0 && <Text tone="secondary">Try fewer words, or the name of a space or container.</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.sm } });
