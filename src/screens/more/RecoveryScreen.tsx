import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { DamagedData } from '../../services/storage/storage';
import { exportRawText } from '../../store/actions/wholeHome';
import { reloadHome, useHomeState } from '../../store/home';
import { notify } from '../../store/notices';
import { askToErase } from './components/eraseSheet';
import { ImportButton } from './components/ImportButton';

async function retry() {
  await reloadHome();
  if (useHomeState.getState().status !== 'ready') notify('failure', 'The data still can’t be opened.');
}

export function RecoveryScreen() {
  const damage = useHomeState(({ problem }) => (problem instanceof DamagedData ? problem : undefined));
  const cause = damage?.message ?? 'The device’s storage did not answer. If Retry doesn’t help, restart the app.';
  return (
    <Screen title="Home Organizer" leading={null} footer={<Button label="Retry" onPress={retry} />}>
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          title="Your data couldn’t be opened"
          hint={`${cause} Nothing has been overwritten.`}
        />
        {damage && (
          <Button
            kind="plain"
            label="Export the raw text"
            icon="tray-arrow-up"
            onPress={() => exportRawText(damage.raw)}
          />
        )}
        <ImportButton />
        <Button kind="plain" label="Start over" icon="trash-can-outline" onPress={askToErase} />
      </ScrollBody>
    </Screen>
  );
}
