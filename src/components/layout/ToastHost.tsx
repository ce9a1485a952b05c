import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { dismiss, type NoticeKind, useNotices } from '../../store/notices';
import { colors } from '../../theme/colors';
import { radii, spacing, TOUCH } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { IconButton } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { useOfferHeight } from './useToastRoom';

/** Where the body of the screen in front ends. Toasts sit on this line, clear of the main button and the keyboard. */
export const useToastFloor = create(() => ({ floor: 0 }));

/** The library takes over any touch that slides 2 dp, even with swiping off, unless the button will not let go. */
const HOLDS_ITS_TOUCH = { cancelable: false };

function NoticeCard({ kind }: { kind: NoticeKind }) {
  const notice = useNotices((notices) => notices[kind]);
  if (!notice) return null;
  const { text, undo } = notice;
  const failed = kind === 'failure';
  return (
    <View
      testID="toast"
      onLayout={({ nativeEvent }) => undo && useOfferHeight.setState({ height: nativeEvent.layout.height })}
      role={failed ? 'alert' : undefined}
      style={[styles.card, failed && styles.failed, !undo && styles.seeThrough]}
    >
      <Icon name={failed ? 'alert-circle-outline' : 'check-circle-outline'} size={20} color={colors.card} />
      <Text variant="label" tone="card" style={[shapes.fill, styles.text]}>
        {text}
      </Text>
      {undo && (
        <View style={styles.actions}>
          <Touchable {...HOLDS_ITS_TOUCH} aria-label="Undo" onPress={undo} style={styles.undo}>
            <Text variant="heading" style={styles.undoText}>
              Undo
            </Text>
          </Touchable>
          <IconButton
            {...HOLDS_ITS_TOUCH}
            label="Dismiss"
            icon="close"
            size={18}
            color={colors.card}
            onPress={() => dismiss('offer')}
          />
        </View>
      )}
    </View>
  );
}

const showing =
  (...kinds: NoticeKind[]) =>
  () => (
    <View aria-live="polite" style={styles.notices}>
      {kinds.map((kind) => (
        <NoticeCard key={kind} kind={kind} />
      ))}
    </View>
  );

const CONFIG = { page: showing('failure', 'success', 'offer'), sheet: showing('failure') };

/**
 * A modal hides whatever is outside it, so the sheets mount a host of their own, at the top.
 *
 * The library only slides the notices in and out. It knows one toast at a time, so its timer and its swipe would take
 * an error or an Undo away with a mere "Saved", and its keyboard handling would not clear the main button.
 */
export function ToastHost({ over }: { over: keyof typeof CONFIG }) {
  const any = useNotices((notices) => Object.values(notices).some(Boolean));
  const floor = useToastFloor((state) => state.floor);
  const { top } = useSafeAreaInsets();

  useEffect(() => (any ? Toast.show({ type: over }) : Toast.hide()), [any, over]);

  return (
    <View style={[styles.host, over === 'page' && floor > 0 ? { height: floor } : styles.full]}>
      <Toast
        config={CONFIG}
        type={over}
        position={over === 'page' ? 'bottom' : 'top'}
        topOffset={top + spacing.sm}
        bottomOffset={spacing.sm}
        autoHide={false}
        swipeable={false}
        avoidKeyboard={false}
      />
    </View>
  );
}

export function useNoticeAnnouncements(): void {
  const { failure, success, offer } = useNotices();
  useAnnouncement(failure?.text);
  useAnnouncement(success?.text);
  useAnnouncement(offer?.text);
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  full: { bottom: 0 },
  notices: { alignSelf: 'stretch', gap: 6, paddingHorizontal: spacing.page, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  failed: { backgroundColor: colors.danger },
  seeThrough: { pointerEvents: 'none' },
  text: { paddingVertical: spacing.gap },
  actions: { flexDirection: 'row', marginRight: -spacing.md },
  undo: { justifyContent: 'center', paddingLeft: spacing.sm },
  undoText: { color: colors.accent },
});
