import { Swatches } from '../../components/fields/Swatches';
import { TextField } from '../../components/fields/TextField';
import { Button } from '../../components/kit/Button';
import { IconDisc } from '../../components/kit/Icon';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';
import { SPACE_ICONS } from '../../content/spaceIcons';
import { LIMITS } from '../../domain/records/limits';
import { findById } from '../../domain/records/recordLists';
import type { SpaceFields } from '../../domain/rules/spaces';
import { useForm } from '../../hooks/useForm';
import type { RouteProps } from '../../navigation/routes';
import { saveSpace } from '../../store/actions/spaces';
import { currentHome } from '../../store/home';

const ICONS = SPACE_ICONS.map(({ key, label, glyph }) => ({ value: key, label, picture: <IconDisc name={glyph} /> }));

export function SpaceFormScreen({ route: { params } }: RouteProps<'SpaceForm'>) {
  const { name = '', icon = 'home', width = 1 } = findById(currentHome().spaces, params.spaceId) ?? {};
  const { id, values, errors, dirty, change, submit } = useForm<SpaceFields>({ name, icon, width }, params.spaceId);
  const leave = useLeaveGuard(dirty);
  const save = () => submit((edit) => saveSpace(id, edit), leave);

  return (
    <Screen title={params.spaceId ? 'Edit space' : 'New space'} footer={<Button label="Save" onPress={save} />}>
      <ScrollBody>
        <TextField
          label="Name"
          autoFocus={!params.spaceId}
          placeholder="e.g. bathroom, hall closet, car"
          limit={LIMITS.spaceName}
          value={values.name}
          error={errors.name}
          onChangeText={(text) => change({ name: text })}
          onSubmitEditing={save}
        />
        <Swatches label="Icon" options={ICONS} value={values.icon} onChange={(key) => change({ icon: key })} />
      </ScrollBody>
    </Screen>
  );
}
