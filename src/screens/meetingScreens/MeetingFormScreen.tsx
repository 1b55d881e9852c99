import {MAX_MEETING_ITEMS, routes} from '@hallkeep/contract';
import type {Meeting, MeetingKind} from '@hallkeep/contract';
import {Card} from '../../components/common';
import type {Option} from '../../components/common';
import {
  ChoiceField,
  InstantField,
  NumberField,
  TextField,
  TextListField,
} from '../../components/fields';
import {FormPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useSave} from '../../store/queries';

const kindOptions: Option<MeetingKind>[] = [
  {
    value: 'general',
    label: 'General',
    hint: 'Members can see its time, venue and agenda.',
  },
  {
    value: 'committee',
    label: 'Committee',
    hint: 'Members see it only if you publish its minutes.',
  },
];

export function MeetingFormScreen({
  route,
}: ScreenProps<{meeting: Meeting} | undefined>) {
  const meeting = route.params?.meeting;
  const stack = useStack();
  const save = useSave(routes.createMeeting, routes.updateMeeting, meeting);
  return (
    <FormPage
      title={meeting ? 'Edit meeting' : 'New meeting'}
      schema={routes.createMeeting.body}
      initial={meeting ?? {kind: 'general', agenda: []}}
      onSubmit={save}
      onSaved={meeting ? undefined : ({id}) => stack.replace('Meeting', {id})}
      done="Meeting saved">
      <Card>
        <TextField
          name="title"
          label="Title"
          placeholder="Annual general meeting"
          autoFocus={!meeting}
        />
        <ChoiceField name="kind" label="Kind" options={kindOptions} />
        <InstantField name="startsAt" label="Date" />
        <TextField name="venue" label="Venue" placeholder="Optional" />
        <NumberField
          name="quorum"
          label="Quorum"
          placeholder="Optional"
          hint="How many members must be present."
        />
      </Card>
      <Card>
        <TextListField
          name="agenda"
          itemKey="text"
          itemLabel="Agenda item"
          addLabel="Add an agenda item"
          maxCount={MAX_MEETING_ITEMS}
        />
      </Card>
    </FormPage>
  );
}
