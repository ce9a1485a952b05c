import { Platform, View } from 'react-native';

import { ImportButton } from '../../components/backup/ImportButton';
import { Button } from '../../components/kit/Button';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { CAPACITY, MEGABYTE } from '../../domain/records/limits';
import { shortDate } from '../../domain/text/dates';
import { exportSpreadsheet } from '../../store/actions/listFiles';
import { shareWholeHome } from '../../store/actions/lists';
import { exportBackup, saveBackupToFolder } from '../../store/actions/wholeHome';
import { useDeviceNotes } from '../../store/deviceNotes';
import { shapes } from '../../theme/shapes';

export function BackupScreen() {
  const lastExportTime = useDeviceNotes((notes) => notes.lastExportTime);
  return (
    <Screen title="Backup">
      <ScrollBody>
        <View style={[shapes.card, shapes.stack]}>
          <Text variant="heading">Keep a copy</Text>
          <Text tone="secondary">
            One file holds everything you have recorded. Put it somewhere other than this device, and export before you
            change phones: a new phone starts empty.
          </Text>
          <Text variant="label">{`Last export: ${lastExportTime ? shortDate(lastExportTime) : 'never'}`}</Text>
          <Button label="Export backup" icon="tray-arrow-up" onPress={exportBackup} />
          {Platform.OS === 'android' && (
            <Button kind="plain" label="Save to a folder" icon="folder-outline" onPress={saveBackupToFolder} />
          )}
        </View>
        <View style={[shapes.card, shapes.stack]}>
          <Text variant="heading">Restore a copy</Text>
          <Text tone="secondary">You will see what the file holds before it replaces anything.</Text>
          <ImportButton />
        </View>
        <View style={[shapes.card, shapes.stack]}>
          <Text variant="heading">Hand out a list</Text>
          <Text tone="secondary">Every item and its place, for a partner, a mover or an insurer.</Text>
          <Button kind="plain" label="Export spreadsheet" icon="table-arrow-right" onPress={exportSpreadsheet} />
          <Button kind="plain" label="Share list" icon="share-variant-outline" onPress={shareWholeHome} />
        </View>
        <Text variant="detail">{`The app holds up to ${CAPACITY / MEGABYTE} MB of data.`}</Text>
      </ScrollBody>
    </Screen>
  );
}
