import {useState} from 'react';
import {readDecimal} from '@hallkeep/contract';
import type {DecimalReading} from '@hallkeep/contract';
import {useFormField} from '../../utils/forms/useFormField';
import {Chips} from '../common';
import type {FieldProps} from './FieldFrame';
import {TypedField} from './TypedField';

export interface DecimalFieldProps extends FieldProps {
  placeholder?: string;
  autoFocus?: boolean;
}

interface Props<Value> extends DecimalFieldProps {
  places: number;
  prefix?: string;
  /** From a plain decimal such as "1234.5" to what the form holds, and back. */
  toValue(decimal: string): Value;
  toDecimal(value: Value): string;
  /** Says a value back, so that a misread separator shows. */
  echo?(value: Value): string;
}

function faultOf(reading: DecimalReading | undefined, places: number) {
  switch (reading?.kind) {
    case 'unreadable':
      return places
        ? 'Enter a number such as 1,234.50.'
        : 'Enter a whole number.';
    case 'tooPrecise':
      return places ? `Use ${places} decimals or fewer.` : 'Use no decimals.';
    case 'ambiguous':
      return 'Choose which of these you mean.';
    default:
      return undefined;
  }
}

/** A number as people type it, with either mark for thousands and decimals. */
export function DecimalField<Value>(props: Props<Value>) {
  const {name, places, toValue, toDecimal, echo, hint, ...input} = props;
  const [typed, setTyped] = useState<{
    text: string;
    reading?: DecimalReading;
  }>();
  const reading = typed?.reading;
  const {value, error, setValue, markTouched} = useFormField<Value>(
    name,
    faultOf(reading, places),
  );

  const valueOf = (read?: DecimalReading) =>
    read?.kind === 'number' ? toValue(read.value) : undefined;
  // Something other than typing has set the value.
  if (typed && valueOf(reading) !== value) {
    setTyped(undefined);
  }

  function enter(text: string, read?: DecimalReading) {
    setTyped({text, reading: read});
    setValue(valueOf(read) ?? null);
  }

  const text = typed?.text ?? (value === undefined ? '' : toDecimal(value));
  return (
    <>
      <TypedField
        {...input}
        inputMode={places ? 'decimal' : 'numeric'}
        selectTextOnFocus
        value={text}
        error={error}
        hint={
          typed && echo && value !== undefined ? `Read as ${echo(value)}` : hint
        }
        onChangeText={next =>
          enter(next, next.trim() ? readDecimal(next, places) : undefined)
        }
        onLeave={markTouched}
      />
      {reading?.kind === 'ambiguous' && (
        <Chips
          wrap
          label="Which do you mean?"
          value={undefined}
          options={[reading.asDecimals, reading.asThousands].map(meant => ({
            value: meant,
            label: `I mean ${meant}`,
          }))}
          onPick={meant => enter(meant, {kind: 'number', value: meant})}
        />
      )}
    </>
  );
}
