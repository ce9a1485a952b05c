import { Swatches } from '../../components/fields/Swatches';
import { TextField } from '../../components/fields/TextField';
import { Button } from '../../components/kit/Button';
import { IconDisc } from '../../components/kit/Icon';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';
import { SPACE_ICONS } from '../../content/spaceIcons';
import { guessSpaceIcon } from '../../domain/floorPlan/iconGuess';
import { widthForName } from '../../domain/floorPlan/nameSize';
import { mapEdit } from '../../domain/records/formEdits';
import { LIMITS } from '../../domain/records/limits';
import type { SpaceFields } from '../../domain/rules/spaces';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useForm } from '../../hooks/useForm';
import { useVocabulary } from '../../hooks/useVocabulary';
import type { RouteProps } from '../../navigation/routes';
import { saveSpace } from '../../store/actions/spaces';

const ICONS = SPACE_ICONS.map(({ key, label, glyph }) => ({ value: key, label, picture: <IconDisc name={glyph} /> }));

/** An undefined icon or width has not been chosen, and follows the name. */
type Values = Pick<SpaceFields, 'name'> & Partial<SpaceFields>;

const fieldsOf = ({ name, icon = guessSpaceIcon(name), width = widthForName(name) }: Values): SpaceFields => ({
  name,
  icon,
  width,
});

export function SpaceFormScreen({ route: { params } }: RouteProps<'SpaceForm'>) {
  const { name = '', icon, width } = useEditedRecord('spaces', params.spaceId) ?? {};
  const form = useForm<Values>({ name, icon, width }, { recordId: params.spaceId, draftName: 'space' });
  const { id, values, errors, change, submit } = form;
  const leave = useLeaveGuard(form);
  const save = () => submit((edit) => saveSpace(id, mapEdit(edit, fieldsOf), params.beforeSpaceId), leave);
  useVocabulary();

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
        <Swatches
          label="Icon"
          options={ICONS}
          value={fieldsOf(values).icon}
          onChange={(key) => change({ icon: key })}
        />
      </ScrollBody>
    </Screen>
  );
}
