import {
  MAX_MEETING_ITEMS,
  field,
  minutesFields,
  routes,
} from '@hallkeep/contract';
import type {Meeting} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {TextField, TextListField} from '../../components/fields';
import {FormPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useEdit} from '../../store/queries';

const schema = field.shape(minutesFields);

export function MinutesFormScreen({route}: ScreenProps<{meeting: Meeting}>) {
  const {meeting} = route.params;
  const saveMinutes = useEdit(routes.updateMeeting, meeting);
  return (
    <FormPage
      title="Write minutes"
      schema={schema}
      initial={meeting}
      onSubmit={saveMinutes}
      done="Minutes saved">
      <Card>
        <TextField
          multiline
          name="notes"
          label="Proceedings"
          className="min-h-64"
          hint="The agenda, attendance and poll results are added for you."
        />
      </Card>
      <Card>
        <TextListField
          multiline
          name="resolutions"
          itemKey="text"
          itemLabel="Resolution"
          addLabel="Add a resolution"
          maxCount={MAX_MEETING_ITEMS}
        />
      </Card>
    </FormPage>
  );
}
