import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/kit/Button';
import { SectionTitle } from '../../../components/kit/Row';
import { Text } from '../../../components/kit/Text';
import type { Answer } from '../../../domain/search/search';
import { counted } from '../../../domain/text/plainText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/metrics';
import { shapes } from '../../../theme/shapes';

interface Props {
  query: string;
  answer: Answer;
  /** The part of the answer that passes the space filter. */
  shown: Answer;
  /** The places that were found. */
  children: ReactNode;
  onClearFilter(): void;
}

const sizeOf = ({ items, places }: Answer) => items.length + places.length;

const tallyOf = ({ items, places }: Answer) =>
  [items.length > 0 && counted(items.length, 'result'), places.length > 0 && counted(places.length, 'place')]
    .filter(Boolean)
    .join(' and ');

export function ResultsHeader({ query, answer, shown, children, onClearFilter }: Props) {
  const found = !answer.close && sizeOf(shown) > 0;
  const summary = found ? tallyOf(shown) : `Nothing found for '${query}'`;
  const hidden = sizeOf(answer) - sizeOf(shown);
  useAnnouncement(summary);
  return (
    <View style={styles.header}>
      <View aria-live="polite">
        <Text variant={found ? 'label' : 'row'} tone={found ? 'secondary' : 'text'} numberOfLines={4}>
          {summary}
        </Text>
        {hidden > 0 && (
          <View style={shapes.row}>
            <Text variant="detail" style={shapes.fill}>
              {`The space filter hides ${counted(hidden, answer.close ? 'close match' : 'match')} in other spaces.`}
            </Text>
            <Button kind="link" label="Clear filter" onPress={onClearFilter} />
          </View>
        )}
      </View>
      {children}
      {answer.close && shown.items.length > 0 && <SectionTitle>Close matches</SectionTitle>}
      {sizeOf(answer) === 0 && <Text tone="secondary">Try fewer words, or the name of a space or container.</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.sm } });
