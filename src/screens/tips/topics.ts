import type { IconName } from '../../components/kit/Icon';

export const TOPICS: readonly { id: string; name: string; icon: IconName }[] = [
  { id: 'seasonal', name: 'Seasonal', icon: 'snowflake' },
  { id: 'labeling', name: 'Labeling', icon: 'label-outline' },
  { id: 'storage', name: 'Storage', icon: 'package-variant-closed' },
  { id: 'kitchen', name: 'Kitchen', icon: 'fridge-outline' },
  { id: 'moving', name: 'Moving', icon: 'truck-outline' },
];
