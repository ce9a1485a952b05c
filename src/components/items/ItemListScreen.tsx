import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { byId } from '../../domain/records/recordLists';
import type { Item } from '../../domain/records/schemas';
import type { PlaceGroup } from '../../domain/rules/placeGroups';
import { formatNumber } from '../../domain/text/plainText';
import { useHome } from '../../store/home';
import { useSpotlight } from '../../store/spotlight';
import { colors } from '../../theme/colors';
import { Button, IconButton } from '../kit/Button';
import { Tick } from '../kit/Checkbox';
import { Touchable } from '../kit/Touchable';
import { List, type ListHandle } from '../layout/List';
import { Screen, type ScreenProps } from '../layout/Screen';
import { GroupHeader } from './GroupHeader';
import { ItemRow } from './ItemRow';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './useSelection';

type ListRow = Item | { id: string; group: PlaceGroup; title: string };

interface Props extends Omit<ScreenProps, 'children'> {
  groups: readonly PlaceGroup[];
  /** A group's heading, or null for none. Must keep its identity between renders. */
  titleOf(group: PlaceGroup): string | null;
  groupActions?(group: PlaceGroup): ReactNode;
  header?: ReactNode;
  empty: ReactElement;
  /** Must keep its identity between renders, or every row redraws. */
  onOpenItem(id: string): void;
}

export const placeRowId = (spaceId: string, containerId = '') => `group/${spaceId}/${containerId}`;

const idsOf = (items: readonly Item[]) => items.map(({ id }) => id);

/** Items under their groups' headings, with selection and the highlight after a save. */
export function ItemListScreen({ groups, titleOf, groupActions, header, empty, onOpenItem, ...screen }: Props) {
  const categories = useHome((home) => byId(home.categories));
  const items = useMemo(() => groups.flatMap((group) => group.items), [groups]);
  const rows = useMemo(
    () =>
      groups.flatMap((group): readonly ListRow[] => {
        const title = titleOf(group);
        const id = placeRowId(group.space.id, group.container?.id);
        return title === null ? group.items : [{ id, group, title }, ...group.items];
      }),
    [groups, titleOf],
  );

  const { marked, selected, toggle, end } = useSelection();
  const toggleOne = useCallback((id: string) => toggle([id]), [toggle]);

  const list = useRef<ListHandle>(null);
  const lit = useSpotlight(({ ids }) => ids);
  const litIndex = useIsFocused() && lit.size > 0 ? rows.findIndex(({ id }) => lit.has(id)) : -1;
  useEffect(() => {
    if (litIndex < 0) return;
    const scroll = () => list.current?.scrollToRow(litIndex);
    scroll();
    // Once more, when the rows around it have been drawn and measured.
    const timer = setTimeout(scroll, 250);
    return () => clearTimeout(timer);
  }, [litIndex, lit]);

  function groupTick({ items: inside }: PlaceGroup, title: string) {
    const checked = inside.every(({ id }) => marked?.has(id));
    return inside.length === 0 ? null : (
      <Touchable
        role="checkbox"
        aria-label={`Select all in ${title}`}
        aria-checked={checked}
        onPress={() => toggle(idsOf(inside))}
        style={styles.tick}
      >
        <Tick checked={checked} />
      </Touchable>
    );
  }

  const renderRow = (row: ListRow) =>
    'group' in row ? (
      <GroupHeader group={row.group} title={row.title}>
        {marked ? groupTick(row.group, row.title) : groupActions?.(row.group)}
      </GroupHeader>
    ) : (
      <ItemRow
        item={row}
        category={categories.get(row.categoryId ?? '')}
        checked={marked?.has(row.id)}
        highlighted={lit.has(row.id)}
        onPress={marked ? toggleOne : onOpenItem}
        onLongPress={toggleOne}
      />
    );

  const mode: Partial<ScreenProps> = marked
    ? {
        subtitle: `${formatNumber(selected.length)} selected`,
        leading: <IconButton label="Stop selecting" icon="close" color={colors.text} onPress={end} />,
        actions: (
          <Button
            kind="link"
            label={items.every(({ id }) => marked.has(id)) ? 'Select none' : 'Select all'}
            onPress={() => toggle(idsOf(items))}
          />
        ),
        footer: <SelectionBar items={selected} onDone={end} />,
      }
    : {
        actions: (
          <>
            {items.length > 0 && <Button kind="link" label="Select" onPress={() => toggle([])} />}
            {screen.actions}
          </>
        ),
      };

  return (
    <Screen {...screen} {...mode}>
      <List ref={list} rows={rows} rowHeight={66} renderRow={renderRow} header={items.length > 0 ? header : empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({ tick: { alignItems: 'center', justifyContent: 'center' } });
