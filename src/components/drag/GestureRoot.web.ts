// In a browser, gestures need no root, so their library can stay out of start-up.
export { View as GestureRoot } from 'react-native';
