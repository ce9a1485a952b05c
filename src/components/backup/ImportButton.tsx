import pluralize from 'pluralize';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLLECTIONS, NOUNS, recordsOnShow, type Snapshot } from '../../domain/records/snapshot';
import { capitalized, formatNumber } from '../../domain/text/plainText';
import { useForm } from '../../hooks/useForm';
import { chooseBackup, replaceHome } from '../../store/actions/wholeHome';
import { useHomeState } from '../../store/home';
import { shapes } from '../../theme/shapes';
import { Button } from '../kit/Button';
import { ErrorText } from '../kit/ErrorText';
import { Text } from '../kit/Text';
import { ScrollBody } from '../layout/ScrollBody';
import { Sheet } from '../sheets/Sheet';
import { openSheet } from '../sheets/sheetStack';

function ReplaceSheet({ backup, onReplaced }: { backup: Snapshot; onReplaced(): void }) {
  const [{ home, status }] = useState(useHomeState.getState);
  const { submit } = useForm({});
  const line = (label: string, onDevice: string, inFile: string) => (
    <View key={label} testID="count-row" accessible style={shapes.row}>
      <Text variant="label" style={shapes.fill}>
        {label}
      </Text>
      {[onDevice, inFile].map((text, column) => (
        <Text key={column} variant={label ? 'body' : 'detail'} style={styles.count}>
          {text}
        </Text>
      ))}
    </View>
  );

  return (
    <Sheet
      title="Replace all data?"
      footer={
        <Button kind="danger" label="Replace data" onPress={() => submit(() => replaceHome(backup), onReplaced)} />
      }
    >
      <ScrollBody>
        <Text tone="secondary">Everything on this device will be replaced by what is in the file.</Text>
        <View style={shapes.card}>
          {line('', 'On device', 'In file')}
          {COLLECTIONS.map((name) =>
            line(
              capitalized(pluralize(NOUNS[name])),
              status === 'ready' ? formatNumber(recordsOnShow(home, name).length) : '?',
              formatNumber(recordsOnShow(backup, name).length),
            ),
          )}
        </View>
      </ScrollBody>
    </Sheet>
  );
}

export function ImportButton({ label = 'Import backup' }: { label?: string }) {
  const [problem, setProblem] = useState<string>();

  async function importBackup() {
    setProblem(undefined);
    const { home, ...result } = await chooseBackup();
    setProblem(result.problem && `Couldn’t import. ${result.problem} Nothing was changed.`);
    if (home) await openSheet((close) => <ReplaceSheet backup={home} onReplaced={close} />);
  }

  return (
    <>
      <Button kind="plain" label={label} icon="tray-arrow-down" onPress={importBackup} />
      <ErrorText>{problem}</ErrorText>
    </>
  );
}

const styles = StyleSheet.create({ count: { width: 64, textAlign: 'right' } });
