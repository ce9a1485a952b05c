import type { Item } from '../../domain/records/schemas';
import { shareList } from '../../store/actions/lists';
import { IconButton } from '../kit/Button';

export function ShareListButton({ title, items }: { title: string; items: readonly Item[] }) {
  return (
    <IconButton label="Share list" icon="share-variant-outline" size={20} onPress={() => shareList(title, items)} />
  );
}
