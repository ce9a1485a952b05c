import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { COLUMN } from '../../theme/metrics';
import { TapShield } from '../kit/TapShield';
import { ErrorBoundary } from '../layout/ErrorBoundary';
import { ToastHost, useNoticeAnnouncements } from '../layout/ToastHost';
import { backFromSheet, SheetContext, useSheets } from './sheetStack';

/** Every sheet lives in this one modal, because iOS cannot present a modal while it is dismissing another. */
export function SheetHost() {
  const sheets = useSheets((state) => state.sheets);
  useNoticeAnnouncements();

  const top = sheets.at(-1);
  if (!top) return <ToastHost over="page" />;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label="Dialog" onRequestClose={backFromSheet}>
      {sheets.map((sheet) => (
        <KeyboardAvoidingView
          key={sheet.key}
          behavior="padding"
          aria-hidden={sheet !== top}
          style={[StyleSheet.absoluteFill, styles.layer, sheet !== top && styles.covered]}
        >
          <SheetContext value={sheet}>
            <ErrorBoundary onLeave={sheet.cancel}>{sheet.content}</ErrorBoundary>
          </SheetContext>
        </KeyboardAvoidingView>
      ))}
      <View style={styles.column}>
        <ToastHost over="sheet" />
      </View>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  covered: { display: 'none' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN, alignSelf: 'center', pointerEvents: 'box-none' },
});
