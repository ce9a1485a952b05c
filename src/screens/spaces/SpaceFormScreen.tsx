import { Swatches } from '../../components/fields/Swatches';
import { TextField } from '../../components/fields/TextField';
import { Button } from '../../components/kit/Button';
import { IconDisc } from '../../components/kit/Icon';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';
import { SPACE_ICONS } from '../../content/spaceIcons';
import { LIMITS } from '../../domain/records/limits';
import type { SpaceFields } from '../../domain/rules/spaces';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useForm } from '../../hooks/useForm';
import type { RouteProps } from '../../navigation/routes';
import { saveSpace } from '../../store/actions/spaces';

const ICONS = SPACE_ICONS.map(({ key, label, glyph }) => ({ value: key, label, picture: <IconDisc name={glyph} /> }));

export function SpaceFormScreen({ route: { params } }: RouteProps<'SpaceForm'>) {
  const { name = '', icon = 'home', width = 1 } = useEditedRecord('spaces', params.spaceId) ?? {};
  const form = useForm<SpaceFields>({ name, icon, width }, { recordId: params.spaceId, draftName: 'space' });
  const { id, values, errors, change, submit } = form;
  const leave = useLeaveGuard(form);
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
