import { View } from 'react-native';

import { Chip } from '../../../components/kit/Chip';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Sheet } from '../../../components/sheets/Sheet';
import { openSheet } from '../../../components/sheets/sheetStack';
import { containersIn } from '../../../domain/rules/placeGroups';
import { currentHome } from '../../../store/home';
import { shapes } from '../../../theme/shapes';

/** All of a space's containers at once, however long its list is. Resolves with the id of the one that is tapped. */
export const askContainer = (spaceId: string) =>
  openSheet<string>((close) => (
    <Sheet title="Go to">
      <ScrollBody>
        <View style={shapes.wrap}>
          {containersIn(currentHome().containers, spaceId).map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => close(id)} />
          ))}
        </View>
      </ScrollBody>
    </Sheet>
  ));
