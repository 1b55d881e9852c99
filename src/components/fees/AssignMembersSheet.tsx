import {routes} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {RecordListField} from '../fields';
import {FormSheet} from '../pages';

interface Props {
  feeScheduleId: string;
  onClose(): void;
}

export function AssignMembersSheet({feeScheduleId: id, onClose}: Props) {
  const setAssignments = useWrite(routes.setFeeAssignments);
  return (
    <FormSheet
      title="Assign members"
      schema={routes.setFeeAssignments.body}
      initial={{assigned: true}}
      onSubmit={body => setAssignments({id, body})}
      done="Members assigned"
      onClose={onClose}>
      <RecordListField
        name="personIds"
        label="Members"
        source={{
          route: routes.listFeeMembers,
          input: {id, query: {assigned: false}},
          describe: ({name, email}) => ({title: name, detail: email}),
        }}
      />
    </FormSheet>
  );
}
