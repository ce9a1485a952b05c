import type { BuiltInKey } from '../builtInCategories';
import { COSMETICS } from './cosmetics';
import { HOUSEHOLD } from './household';
import { KITCHENWARE } from './kitchenware';
import { CLOTHING, OTHER_THINGS } from './none';
import { SEASONAL } from './seasonal';
import { STATIONERY } from './stationery';
import { STORAGE_BOX } from './storageBox';
import type { WordList } from './wordList';

export type Kind = BuiltInKey | 'clothing' | 'none';

export const WORD_LISTS: readonly (readonly [Kind, WordList])[] = [
  ['household', HOUSEHOLD],
  ['seasonal', SEASONAL],
  ['stationery', STATIONERY],
  ['cosmetics', COSMETICS],
  ['kitchenware', KITCHENWARE],
  ['storageBox', STORAGE_BOX],
  ['clothing', CLOTHING],
  ['none', OTHER_THINGS],
];
