import { setStringAsync } from 'expo-clipboard';

export async function offerText(_title: string, message: string): Promise<'offered' | 'copied'> {
  if (!(await setStringAsync(message))) throw new Error('The browser refused to copy');
  return 'copied';
}
