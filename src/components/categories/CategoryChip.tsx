import type { Category } from '../../domain/records/schemas';
import { Chip } from '../kit/Chip';
import { categoryIcon } from '../kit/Icon';

interface Props {
  category: Category;
  count?: number;
  chosenId: string | null | undefined;
  /** Called with null when the chosen chip is tapped again. */
  onChoose(id: string | null): void;
}

export function CategoryChip({ category: { id, name, color }, count, chosenId, onChoose }: Props) {
  const selected = id === chosenId;
  return (
    <Chip
      label={name}
      count={count}
      icon={categoryIcon(id)}
      iconColor={color}
      selected={selected}
      onPress={() => onChoose(selected ? null : id)}
    />
  );
}
