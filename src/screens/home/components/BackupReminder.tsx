import { View } from 'react-native';

import { IconButton } from '../../../components/kit/Button';
import { Icon } from '../../../components/kit/Icon';
import { Text } from '../../../components/kit/Text';
import { Touchable } from '../../../components/kit/Touchable';
import { allWorkIn, isBackupDue } from '../../../domain/rules/unexportedWork';
import { useToday } from '../../../hooks/useToday';
import { restartBackupReminder } from '../../../store/actions/wholeHome';
import { useDeviceNotes } from '../../../store/deviceNotes';
import { useHome } from '../../../store/home';
import { colors } from '../../../theme/colors';
import { shapes } from '../../../theme/shapes';

/** One quiet line, once there is enough work that no backup holds. */
export function BackupReminder({ onOpen }: { onOpen(): void }) {
  const today = useToday();
  const work = useDeviceNotes((notes) => notes.unexportedWork);
  const due = useHome((home) => isBackupDue(home, work ?? allWorkIn(home), today));
  if (!due) return null;
  return (
    <View testID="backup-reminder" style={shapes.holder}>
      <Touchable onPress={onOpen} style={[shapes.row, shapes.fill]}>
        <Icon name="content-save-outline" size={18} />
        <Text variant="detail" style={shapes.fill}>
          Recent work has no backup.
        </Text>
        <Text variant="label" tone="accentText">
          Back up
        </Text>
      </Touchable>
      <IconButton
        label="Dismiss the backup reminder"
        icon="close"
        size={18}
        color={colors.secondary}
        onPress={restartBackupReminder}
      />
    </View>
  );
}
