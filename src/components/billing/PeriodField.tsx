import {formatPeriod} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useFormField} from '../../utils/forms/useFormField';
import {PickedField} from '../fields/PickedField';
import {PeriodSheet} from './PeriodSheet';

/** Edits the form's `period` value: `YYYY-MM` or `YYYY`. */
export function PeriodField({hint}: {hint?: string}) {
  const {today} = useWorkspace();
  const {value, error, setValue} = useFormField<string>('period');
  return (
    <PickedField
      label="Period"
      icon="calendar-month-outline"
      hint={hint}
      text={value && formatPeriod(value)}
      error={error}
      onClear={() => setValue(null)}>
      {close => (
        <PeriodSheet
          period={value ?? today}
          onPick={setValue}
          onClose={close}
        />
      )}
    </PickedField>
  );
}
