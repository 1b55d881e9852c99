import {DecimalField} from './DecimalField';
import type {DecimalFieldProps} from './DecimalField';

/** A whole number, unless given decimal `places`. */
export function NumberField({
  places = 0,
  ...props
}: DecimalFieldProps & {places?: number}) {
  return (
    <DecimalField<number>
      {...props}
      places={places}
      toValue={Number}
      toDecimal={String}
      echo={places ? String : undefined}
    />
  );
}
