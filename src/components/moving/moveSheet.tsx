import { useState } from 'react';

import type { Item } from '../../domain/records/schemas';
import { type Place, readQuantity } from '../../domain/rules/items';
import { totalQuantity } from '../../domain/rules/moves';
import { counted, quoted } from '../../domain/text/plainText';
import { newId } from '../../services/ids';
import { moveItems } from '../../store/actions/items';
import { QuantityField } from '../fields/QuantityField';
import { openSheet } from '../sheets/sheetStack';
import { askToAddTogether } from './askToAddTogether';
import { askContainerName } from './createContainer';
import { PlaceSheet } from './PlaceSheet';

function MoveSheet({ items, onMoved }: { items: readonly Item[]; onMoved(): void }) {
  const available = items.length === 1 ? totalQuantity(items) : 1;
  const [typed, setTyped] = useState(String(available));
  const quantity = readQuantity(typed);
  const error = quantity >= 1 && quantity <= available ? undefined : `Choose from 1 to ${available}`;
  const what = { ids: items.map(({ id }) => id), quantity: available > 1 ? quantity : undefined };

  async function moveTo(to: Place) {
    const addTo = !error && (await askToAddTogether(items.map((item) => ({ ...item, ...to }))));
    if (addTo && (await moveItems({ ...what, to, addTo })).ok) onMoved();
  }

  async function packInto(spaceId: string) {
    const to = { spaceId, containerId: newId() };
    if (
      !error &&
      (await askContainerName(spaceId, (newContainerName) => moveItems({ ...what, to, newContainerName }), 'Box 1'))
    )
      onMoved();
  }

  const title = `Move ${items.length === 1 ? quoted(items[0]?.name ?? '') : counted(items.length, 'item')} to`;
  return (
    <PlaceSheet title={title} firstSpaceId={items[0]?.spaceId} onChoose={moveTo} onNewContainer={packInto}>
      {available > 1 && (
        <QuantityField label="How many" most={available} value={typed} error={error} onChange={setTyped} />
      )}
    </PlaceSheet>
  );
}

/** Moves items to a space, a container or a new container, in one tap. Resolves with true once they have moved. */
export const askToMove = (items: readonly Item[]) =>
  openSheet((close) => <MoveSheet items={items} onMoved={() => close(true)} />);
