import { Share } from 'react-native';

/** Offers text through the share sheet, which does not tell whether it was sent. */
export async function offerText(title: string, message: string): Promise<'offered' | 'copied'> {
  await Share.share({ title, message }, { subject: title, dialogTitle: title });
  return 'offered';
}
