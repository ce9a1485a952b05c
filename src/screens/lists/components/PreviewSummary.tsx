import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/kit/Chip';
import { Text } from '../../../components/kit/Text';
import { type PreviewRow, summaryOf } from '../../../domain/lists/previewRows';
import { counted } from '../../../domain/text/plainText';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { shapes } from '../../../theme/shapes';
import type { ListEditor } from '../hooks/useListForm';
import { showColumnsMenu } from './columnMenus';

const CONCERNS = [
  { key: 'toCheck', label: 'To check', icon: 'alert-circle-outline', iconColor: colors.danger },
  { key: 'leftOut', label: 'Left out', icon: 'eye-off-outline' },
  { key: 'alreadyThere', label: 'Already there', icon: 'check' },
] as const;

export type Concern = (typeof CONCERNS)[number]['key'];

interface Props {
  editor: ListEditor;
  concerns: Record<Concern, readonly PreviewRow[]>;
  /** The one that the preview is narrowed to. */
  concern: Concern | undefined;
  onChooseConcern(concern: Concern | undefined): void;
}

export function PreviewSummary({ editor, concerns, concern, onChooseConcern }: Props) {
  const { preview } = editor;
  const summary = useMemo(() => summaryOf(preview), [preview]);
  const newPlaces = preview.drafts.spaces.length + preview.drafts.containers.length;
  const leftOutColumns = preview.columns.filter(({ meaning }) => meaning === 'leftOut').length;
  return (
    <View style={styles.summary}>
      <Text variant="label" testID="preview-summary" aria-live="polite">
        {summary}
      </Text>
      <Text variant="detail">
        {newPlaces > 0 && `${counted(newPlaces, 'new place')}. `}
        {leftOutColumns > 0 && `${counted(leftOutColumns, 'column')} left out. `}
        {editor.hasEarlierCorrections && 'Corrected as you last saved it. '}
        Tap a line to change it.
      </Text>
      <View style={shapes.wrap}>
        {CONCERNS.filter(({ key }) => concerns[key].length > 0).map(({ key, ...chip }) => (
          <Chip
            key={key}
            {...chip}
            count={concerns[key].length}
            selected={key === concern}
            onPress={() => onChooseConcern(key === concern ? undefined : key)}
          />
        ))}
        {preview.columns.length > 0 && (
          <Chip label="Columns" icon="table" count={preview.columns.length} onPress={() => showColumnsMenu(editor)} />
        )}
        {editor.hasEarlierCorrections && <Chip label="Drop corrections" icon="undo" onPress={editor.dropCorrections} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.separator },
});
