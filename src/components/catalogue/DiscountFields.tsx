import {useFormikContext} from 'formik';
import {promotionKinds} from '@hallkeep/contract';
import type {PromotionKind} from '@hallkeep/contract';
import {useFormField} from '../../utils/forms/useFormField';
import {Chips, optionsOf} from '../common';
import {FieldFrame, MoneyField, NumberField} from '../fields';

export function DiscountFields() {
  const {setValues} = useFormikContext<object>();
  const {value: kind} = useFormField<PromotionKind>('kind');

  // `value` changes its unit with `kind`, so it is cleared: 10% must not become 0.10.
  function changeKind(nextKind: PromotionKind) {
    if (nextKind !== kind) {
      setValues(values => ({...values, kind: nextKind, value: null}));
    }
  }

  return (
    <>
      <FieldFrame label="Discount">
        <Chips
          wrap
          label="Discount"
          options={optionsOf(promotionKinds)}
          value={kind}
          onPick={changeKind}
        />
      </FieldFrame>
      {kind === 'percent' ? (
        <NumberField name="value" label="Percent off" />
      ) : (
        <MoneyField name="value" label="Amount off" />
      )}
    </>
  );
}
