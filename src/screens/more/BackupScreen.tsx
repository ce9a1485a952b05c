import { View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { MEGABYTE } from '../../domain/records/limits';
import { CAPACITY } from '../../services/storage/host';
import { exportBackup } from '../../store/actions/wholeHome';
import { shapes } from '../../theme/shapes';
import { ImportButton } from './components/ImportButton';

export function BackupScreen() {
  return (
    <Screen title="Backup">
      <ScrollBody>
        <View style={[shapes.card, shapes.stack]}>
          <Text variant="heading">Keep a copy</Text>
          <Text tone="secondary">
            One file holds everything you have recorded. Put it somewhere other than this device.
          </Text>
          <Button label="Export backup" icon="tray-arrow-up" onPress={exportBackup} />
        </View>
        <View style={[shapes.card, shapes.stack]}>
          <Text variant="heading">Restore a copy</Text>
          <Text tone="secondary">You will see what the file holds before it replaces anything.</Text>
          <ImportButton />
        </View>
        <Text variant="detail">{`The app holds up to ${CAPACITY / MEGABYTE} MB of data here.`}</Text>
      </ScrollBody>
    </Screen>
  );
}
