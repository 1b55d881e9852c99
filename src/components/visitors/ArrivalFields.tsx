import {useWorkspace} from '../../providers/workspaceContext';
import {useFormValue} from '../../utils/forms/useFormField';
import {Card} from '../common';
import {ChoiceField, DateField} from '../fields';

const arrivalOptions = [
  {value: false, label: 'Coming later', hint: 'They get a pass code.'},
  {value: true, label: 'At the gate now', hint: 'Saving also lets them in.'},
];

export function ArrivalFields({isNew}: {isNew: boolean}) {
  const {can, today} = useWorkspace();
  const isWalkIn = useFormValue<boolean>('walkIn');
  const canPickToday = isNew || can('visitors:full');
  return (
    <Card>
      {isNew && (
        <ChoiceField name="walkIn" label="Arrival" options={arrivalOptions} />
      )}
      {!isWalkIn && (
        <DateField
          name="expectedDate"
          label="Expected on"
          min={today}
          hint={
            canPickToday
              ? undefined
              : 'Only a manager can move a visit to today.'
          }
        />
      )}
    </Card>
  );
}
