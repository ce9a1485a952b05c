import { type ReactNode, useMemo, useState } from 'react';

import { List } from '../../../components/layout/List';
import { rowsByConcern, rowsOf } from '../../../domain/lists/previewRows';
import type { ListEditor } from '../hooks/useListForm';
import { PreviewLine } from './PreviewLine';
import { showRowMenu } from './previewMenus';
import { type Concern, PreviewSummary } from './PreviewSummary';

/** What saving will do, below `children`, which scroll away with it. */
export function ListPreview({ editor, children }: { editor: ListEditor; children: ReactNode }) {
  const { preview } = editor;
  const rows = useMemo(() => rowsOf(preview), [preview]);
  const concerns = useMemo(() => rowsByConcern(rows), [rows]);
  const [concern, setConcern] = useState<Concern>();
  if (concern && concerns[concern].length === 0) setConcern(undefined);

  return (
    <List
      rows={concern ? concerns[concern] : rows}
      rowHeight={60}
      header={
        <>
          {children}
          {rows.length > 0 && <PreviewSummary {...{ editor, concerns, concern }} onChooseConcern={setConcern} />}
        </>
      }
      renderRow={(row) => (
        <PreviewLine row={row} draftHome={preview.draftHome} onPress={() => showRowMenu(editor, row)} />
      )}
    />
  );
}
