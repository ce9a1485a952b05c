import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const SIZE = 64;
const DOUBLE_TAP_MS = 350;

const useShield = create<{ at: { left: number; top: number } | null }>(() => ({ at: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Covers the spot that was just tapped, so that a double tap cannot hit what appears there, such as a Delete button. */
export function shieldTap(event: GestureResponderEvent | undefined): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (!pageX || !pageY) return; // A keyboard or a screen reader.
  clearTimeout(timer);
  useShield.setState({ at: { left: pageX - SIZE / 2, top: pageY - SIZE / 2 } });
  timer = setTimeout(() => useShield.setState({ at: null }), DOUBLE_TAP_MS);
}

/** In a browser, the swallowed tap must not take the focus from a field either. */
const KEEP_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

/** Goes last in a view that fills the window. */
export function TapShield() {
  const at = useShield((state) => state.at);
  return at && <View {...KEEP_FOCUS} onStartShouldSetResponder={() => true} style={[styles.shield, at]} />;
}

const styles = StyleSheet.create({ shield: { position: 'absolute', width: SIZE, height: SIZE } });
