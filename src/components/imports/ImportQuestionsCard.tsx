import type {DateOrder, DecimalMark} from '@hallkeep/contract';
import {Card, Chips} from '../common';
import type {Option} from '../common';
import {FieldFrame} from '../fields';
import type {ImportOptionsProps} from './useUpdateImport';

const dateOrderOptions: Option<DateOrder>[] = [
  {value: 'dayFirst', label: 'Day first'},
  {value: 'monthFirst', label: 'Month first'},
];

const decimalMarkOptions: Option<DecimalMark>[] = [
  {value: 'point', label: 'Like 1,234.50'},
  {value: 'comma', label: 'Like 1.234,50'},
];

/** Asks for whatever the file does not determine. */
export function ImportQuestionsCard({
  fileImport,
  onChange,
}: ImportOptionsProps) {
  const {sheetNames, ambiguousDate, ambiguousNumber} = fileImport;
  const hasSeveralSheets = sheetNames.length > 1;
  if (!hasSeveralSheets && !ambiguousDate && !ambiguousNumber) {
    return null;
  }
  return (
    <Card>
      {hasSeveralSheets && (
        <FieldFrame label="Which sheet?" hint="One is imported at a time.">
          <Chips
            wrap
            label="Sheet"
            options={sheetNames.map(name => ({value: name, label: name}))}
            value={fileImport.sheetName ?? undefined}
            onPick={sheetName => onChange({sheetName})}
          />
        </FieldFrame>
      )}
      {!!ambiguousDate && (
        <FieldFrame label={`How is the date ${ambiguousDate} written?`}>
          <Chips
            wrap
            label="Date order"
            options={dateOrderOptions}
            value={fileImport.dateOrder ?? undefined}
            onPick={dateOrder => onChange({dateOrder})}
          />
        </FieldFrame>
      )}
      {!!ambiguousNumber && (
        <FieldFrame label={`How is the number ${ambiguousNumber} written?`}>
          <Chips
            wrap
            label="Decimal mark"
            options={decimalMarkOptions}
            value={fileImport.decimalMark ?? undefined}
            onPick={decimalMark => onChange({decimalMark})}
          />
        </FieldFrame>
      )}
    </Card>
  );
}
