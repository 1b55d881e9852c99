import {relations, routes} from '@hallkeep/contract';
import type {Residency} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useSave, useWrite} from '../../store/queries';
import {ActionButton, optionsOf} from '../common';
import {
  ChoiceField,
  DateField,
  RecordField,
  personSource,
  unitSource,
} from '../fields';
import {FormSheet} from '../pages';

interface Props {
  /** The link to correct, or else the known end of a new one. */
  residency?: Residency;
  unitId?: string;
  personId?: string;
  onClose(): void;
}

export function ResidencySheet({residency, onClose, ...known}: Props) {
  const {today} = useWorkspace();
  const save = useSave(routes.moveIn, routes.updateResidency, residency);
  const moveOut = useWrite(routes.moveOut);
  const initial = residency ?? {
    ...known,
    relation: 'owner' as const,
    startsOn: today,
  };
  return (
    <FormSheet
      title={residency?.personName ?? 'Move in'}
      subtitle={residency?.unitLabel}
      submitLabel="Save"
      schema={routes.moveIn.body}
      initial={initial}
      onSubmit={save}
      onClose={onClose}>
      {!initial.personId && (
        <RecordField name="personId" label="Resident" source={personSource} />
      )}
      {!initial.unitId && (
        <RecordField name="unitId" label="Unit" source={unitSource} />
      )}
      <ChoiceField
        name="relation"
        label="Owner or tenant"
        options={optionsOf(relations)}
      />
      <DateField
        name="startsOn"
        label="Since"
        hint="They see the unit’s records from this day."
      />
      {residency && (
        <ActionButton
          label="Move out"
          look="danger"
          confirm={{
            title: `Move ${residency.personName} out?`,
            message: `They will no longer see the records of ${residency.unitLabel}, or get its mail.`,
          }}
          onPress={() => moveOut({id: residency.id}).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
