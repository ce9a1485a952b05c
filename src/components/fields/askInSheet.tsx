import { type ReactNode, useState } from 'react';

import { Button } from '../kit/Button';
import { Sheet } from '../sheets/Sheet';
import { openSheet } from '../sheets/sheetStack';

interface Props<T> {
  title: string;
  initial: T;
  render(value: T, onChange: (value: T) => void): ReactNode;
}

function WheelSheet<T>({ title, initial, render, onDone }: Props<T> & { onDone(value: T): void }) {
  const [value, setValue] = useState(initial);
  return (
    <Sheet title={title} footer={<Button label="Done" onPress={() => onDone(value)} />}>
      {render(value, setValue)}
    </Sheet>
  );
}

/** The pickers of iOS are tall wheels and calendars, so they open in a sheet. */
export const askInSheet = <T,>(props: Props<T>) => openSheet<T>((close) => <WheelSheet {...props} onDone={close} />);
