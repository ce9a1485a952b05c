import { View } from 'react-native';

import { shapes } from '../../theme/shapes';
import { Button } from '../kit/Button';
import type { IconName } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Text } from '../kit/Text';
import { ScrollBody } from '../layout/ScrollBody';
import { Sheet } from './Sheet';
import { openSheet } from './sheetStack';

interface Question {
  title: string;
  message: string;
  yes?: string;
  no?: string;
  safe?: boolean;
}

/** Undefined if closed without an answer. `Alert` is not used because it does nothing in a browser. */
export const askYesOrNo = ({ title, message, yes = 'Delete', no = 'Cancel', safe }: Question) =>
  openSheet<boolean>((close) => (
    <Sheet
      title={title}
      footer={
        <>
          <Button label={yes} kind={safe ? 'main' : 'danger'} onPress={() => close(true)} />
          <Button label={no} kind="plain" onPress={() => close(false)} />
        </>
      }
    >
      <ScrollBody>
        <Text tone="secondary">{message}</Text>
      </ScrollBody>
    </Sheet>
  ));

/** Asks before a delete, by default. */
export const confirm = async (question: Question): Promise<boolean> => (await askYesOrNo(question)) === true;

export const confirmDiscard = () =>
  confirm({ title: 'Discard your changes?', message: 'They have not been saved.', yes: 'Discard', no: 'Keep editing' });

interface MenuEntry {
  title: string;
  icon: IconName;
  color?: string;
  danger?: boolean;
  run(): unknown;
}

export function showMenu(title: string, entries: readonly (MenuEntry | false)[], message?: string): void {
  void openSheet((close) => (
    <Sheet title={title}>
      <ScrollBody>
        {message ? <Text tone="secondary">{message}</Text> : null}
        <View style={shapes.stack}>
          {entries
            .filter((entry) => entry !== false)
            .map(({ run, ...row }, index) => (
              <Row
                key={index}
                {...row}
                onPress={() => {
                  close();
                  run();
                }}
              />
            ))}
        </View>
      </ScrollBody>
    </Sheet>
  ));
}

/** The button alternative to dragging something up or down a list. */
export const stepEntries = (index: number, count: number, move: (step: -1 | 1) => unknown): (MenuEntry | false)[] => [
  index > 0 && { title: 'Move earlier', icon: 'arrow-up', run: () => move(-1) },
  index < count - 1 && { title: 'Move later', icon: 'arrow-down', run: () => move(1) },
];
