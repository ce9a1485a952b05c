import type { ReactNode } from 'react';

import { Button } from '../kit/Button';
import { ScrollBody } from '../layout/ScrollBody';
import { confirmDiscard } from './dialogs';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  dirty: boolean;
  onSave(): void;
  children: ReactNode;
}

export function FormSheet({ title, dirty, onSave, children }: Props) {
  return (
    <Sheet
      title={title}
      mayCancel={dirty ? confirmDiscard : undefined}
      footer={<Button label="Save" onPress={onSave} />}
    >
      <ScrollBody>{children}</ScrollBody>
    </Sheet>
  );
}
