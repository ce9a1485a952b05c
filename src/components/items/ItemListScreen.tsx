import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { rowsOfSections, type SectionRow } from '../../domain/listings/sectionRows';
import type { Section } from '../../domain/listings/sections';
import { byId } from '../../domain/records/recordLists';
import type { Item } from '../../domain/records/schemas';
import { formatNumber } from '../../domain/text/plainText';
import { useHome } from '../../store/home';
import { useSpotlight } from '../../store/spotlight';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Button, IconButton } from '../kit/Button';
import { List, type ListHandle } from '../layout/List';
import { Screen, type ScreenProps } from '../layout/Screen';
import { useScrollToRow } from '../layout/useScrollToRow';
import { ItemRow } from './ItemRow';
import { type SectionActions, SectionHeader } from './SectionHeader';
import { SelectionBar } from './SelectionBar';
import { useFolding } from './useFolding';
import { useSelection } from './useSelection';

interface Props extends Omit<ScreenProps, 'children'> {
  sections: readonly Section[];
  /** Another key starts the list afresh, at its top. */
  listKey?: string;
  remembersFolds?: boolean;
  /** The category whose page this is. */
  categoryId?: string;
  detailOf?(item: Item): string | undefined;
  /** Must keep its identity between renders, or every heading redraws. */
  sectionActions: SectionActions;
  empty: ReactElement;
  /** Must keep its identity between renders, or every row redraws. */
  onOpenItem(id: string): void;
}

/** Items under headings that fold and stick, with selection and the highlight after a save. */
export function ItemListScreen({
  sections,
  listKey,
  remembersFolds = false,
  categoryId,
  detailOf,
  sectionActions,
  empty,
  onOpenItem,
  ...screen
}: Props) {
  const categories = useHome((home) => byId(home.categories));
  const lit = useSpotlight(({ ids }) => ids);
  const { isFolded, fold } = useFolding(sections, lit, remembersFolds);
  const items = useMemo(() => sections.flatMap((section) => section.items), [sections]);
  const rows = useMemo(() => rowsOfSections(sections, isFolded), [sections, isFolded]);
  const [countingId, setCountingId] = useState<string>();

  const { marked, selected, toggle, end } = useSelection();
  const toggleOne = useCallback((id: string) => toggle([id]), [toggle]);
  const areSelected = (some: readonly Item[]) => some.every(({ id }) => marked?.has(id));

  const list = useRef<ListHandle>(null);
  useScrollToRow(list, lit.size > 0 ? rows.findIndex(({ id }) => lit.has(id)) : -1);

  const foldInView = useCallback(
    (id: string, folded: boolean) => {
      list.current?.returnToHeading(id);
      fold(id, folded);
    },
    [fold],
  );

  const renderRow = ({ id, section, item, isFirst, isLast }: SectionRow) =>
    item ? (
      <View style={isFirst && section.title === undefined && styles.unheaded}>
        <ItemRow
          {...{ item, isFirst, isLast }}
          category={categories.get(item.categoryId ?? '')}
          categoryIsKnown={item.categoryId === categoryId}
          detail={detailOf?.(item)}
          checked={marked?.has(id)}
          highlighted={lit.has(id)}
          counting={!marked && id === countingId}
          onPress={marked ? toggleOne : onOpenItem}
          onLongPress={toggleOne}
          onCount={setCountingId}
        />
      </View>
    ) : (
      <SectionHeader
        section={section}
        folded={isFolded(section)}
        highlighted={lit.has(id)}
        checked={marked ? areSelected(section.items) : undefined}
        actions={sectionActions}
        onFold={foldInView}
        onSelect={toggle}
      />
    );

  const mode: Partial<ScreenProps> = marked
    ? {
        subtitle: `${formatNumber(selected.length)} selected`,
        leading: <IconButton label="Stop selecting" icon="close" color={colors.text} onPress={end} />,
        actions: (
          <Button
            kind="link"
            label={areSelected(items) ? 'Select none' : 'Select all'}
            onPress={() => toggle(items.map(({ id }) => id))}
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

  const headingIdOf = ({ section }: SectionRow) =>
    section.items.length > 0 && !isFolded(section) ? section.id : undefined;
  return (
    <Screen {...screen} {...mode}>
      <List
        key={listKey}
        ref={list}
        rows={rows}
        rowHeight={46}
        gapless
        headingIdOf={headingIdOf}
        renderRow={renderRow}
        header={items.length === 0 && empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  unheaded: { paddingTop: spacing.xs },
});
