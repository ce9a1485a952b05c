import { useState } from 'react';
import { View } from 'react-native';

import { groupBy } from '../../domain/records/recordLists';
import type { Container, Item } from '../../domain/records/schemas';
import { placeName } from '../../domain/rules/items';
import { isItem, type WayBack, waysBack } from '../../domain/rules/putBack';
import { inProse } from '../../domain/text/plainText';
import { useForm } from '../../hooks/useForm';
import { putBack } from '../../store/actions/items';
import { currentHome, type Outcome } from '../../store/home';
import { shapes } from '../../theme/shapes';
import { Button } from '../kit/Button';
import { Text } from '../kit/Text';
import { ScrollBody } from '../layout/ScrollBody';
import { Sheet } from '../sheets/Sheet';
import { openSheet } from '../sheets/sheetStack';
import { askToAddTogether } from './askToAddTogether';

const MOST_NAMES = 30;

async function sendBack(ways: readonly WayBack[]): Promise<Outcome> {
  const addTo = await askToAddTogether(ways.flatMap(({ record, to }) => (isItem(record) ? { ...record, ...to } : [])));
  return addTo ? putBack(ways, addTo) : { ok: false };
}

function PutBackSheet({ ways, onDone }: { ways: readonly WayBack[]; onDone(): void }) {
  const [home] = useState(currentHome);
  const { submit } = useForm({});
  const stuckFirst = [...ways].sort((a, b) => Number(!a.obstacle) - Number(!b.obstacle));
  const groups = groupBy(stuckFirst, ({ to, obstacle }) =>
    to ? `To ${placeName(home, to)}` : `Can’t go back: ${obstacle}`,
  );
  return (
    <Sheet
      title="Put back where they were?"
      footer={
        <Button
          label="Put back"
          disabled={!ways.some(({ to }) => to)}
          onPress={() => submit(() => sendBack(ways), onDone)}
        />
      }
    >
      <ScrollBody>
        {[...groups].map(([heading, group]) => (
          <View key={heading} testID="way-back" style={shapes.card}>
            <Text variant="row" tone={group[0]?.to ? 'text' : 'accentText'}>
              {heading}
            </Text>
            <Text tone="secondary">
              {inProse(
                group.map(({ record }) => (isItem(record) ? record.name : `${record.name} (the container)`)),
                MOST_NAMES,
              )}
            </Text>
          </View>
        ))}
      </ScrollBody>
    </Sheet>
  );
}

/** One thing goes straight back. Otherwise a sheet first says what can't go, and where the rest will. */
export async function askToPutBack(records: readonly (Item | Container)[]): Promise<boolean> {
  const ways = waysBack(currentHome(), records);
  if (records.length === 1 && ways[0]?.to && ways[0].record === records[0]) return (await sendBack(ways)).ok;
  return (await openSheet((close) => <PutBackSheet ways={ways} onDone={() => close(true)} />)) === true;
}
