/** The environment for a command of Expo's CLI. */
export function expoSettings(args) {
  // Expo Go on an iPhone needs the CLI's sign-in, and so the network. It also needs the terminal's QR code.
  const servesAPhone = args[0] === 'start' && !args.includes('--web');
  return {
    EXPO_NO_TELEMETRY: '1',
    ...(!servesAPhone && { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' }),
    ...(args[0] === 'export' && args.includes('web') && { WEB_EXPORT: '1' }),
  };
}
