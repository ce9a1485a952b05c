import { View } from 'react-native';

import { ImportButton } from '../../components/backup/ImportButton';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { NOUNS } from '../../domain/records/snapshot';
import { shortDate, timeOf } from '../../domain/text/dates';
import { counted } from '../../domain/text/plainText';
import { type Restorable, UnreadableData } from '../../services/storage/storage';
import { exportRawText, restoreHome } from '../../store/actions/wholeHome';
import { reloadHome, useHomeState } from '../../store/home';
import { notify } from '../../store/notices';
import { shapes } from '../../theme/shapes';
import { askToErase } from './components/eraseSheet';

async function retry() {
  await reloadHome();
  if (useHomeState.getState().status !== 'ready') notify('failure', 'The data still can’t be opened.');
}

const SOURCE_NAMES = { parts: 'Your stored data, pieced together', copy: 'The last good copy' };

function RestoreCard({ source, home, time }: Restorable) {
  const counts = (['items', 'spaces', 'plans', 'posts'] as const).map((name) =>
    counted(home[name].length, NOUNS[name]),
  );
  return (
    <View testID="restorable" style={[shapes.card, shapes.stack]}>
      <View>
        <Text variant="heading">{SOURCE_NAMES[source]}</Text>
        {time > 0 && <Text tone="secondary">{`${shortDate(time)}, ${timeOf(new Date(time))}`}</Text>}
        <Text tone="secondary">{counts.join(', ')}</Text>
      </View>
      <Button label="Restore" icon="backup-restore" onPress={() => restoreHome(home)} />
    </View>
  );
}

export function RecoveryScreen() {
  const problem = useHomeState((state) => (state.problem instanceof UnreadableData ? state.problem : undefined));
  const { message = '', raw, restorable = [] } = problem ?? {};
  return (
    <Screen
      title="Home Organizer"
      leading={null}
      footer={<Button kind={restorable.length > 0 ? 'plain' : 'main'} label="Retry" onPress={retry} />}
    >
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          title="Your data couldn’t be opened"
          hint={`${message} Nothing has been overwritten.`}
        />
        {restorable.map((each, index) => (
          <RestoreCard key={index} {...each} />
        ))}
        {raw ? (
          <Button kind="plain" label="Export the raw text" icon="tray-arrow-up" onPress={() => exportRawText(raw)} />
        ) : null}
        <ImportButton />
        <Button kind="plain" label="Start over" icon="trash-can-outline" onPress={askToErase} />
      </ScrollBody>
    </Screen>
  );
}
