import {MAX_POLL_OPTIONS} from '@hallkeep/contract';
import {useFormField} from '../../utils/forms/useFormField';
import {SheetButton} from '../common';
import {RecordSheet, TextListField, personSource} from '../fields';

export function PollOptionsField() {
  const {value: options = [], setValue} =
    useFormField<{label: string}[]>('options');

  function addCandidate(name: string) {
    const blankIndex = options.findIndex(({label}) => label.trim() === '');
    const nextOptions = [...options];
    nextOptions[blankIndex < 0 ? options.length : blankIndex] = {label: name};
    setValue(nextOptions);
  }

  return (
    <>
      <TextListField
        name="options"
        itemKey="label"
        itemLabel="Option"
        addLabel="Add an option"
        minCount={2}
        maxCount={MAX_POLL_OPTIONS}
      />
      <SheetButton look="link" label="Add a member as candidate">
        {close => (
          <RecordSheet
            {...personSource}
            input={{query: {status: 'active'}}}
            title="Candidate"
            onPick={person => addCandidate(person.name)}
            onClose={close}
          />
        )}
      </SheetButton>
    </>
  );
}
