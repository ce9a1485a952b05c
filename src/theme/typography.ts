import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

export const FONT_FILES = { Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold };

export const fonts = { regular: 'Nunito_500Medium', bold: 'Nunito_700Bold', heavy: 'Nunito_800ExtraBold' } as const;

export const typography = {
  display: { fontFamily: fonts.heavy, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} as const;
