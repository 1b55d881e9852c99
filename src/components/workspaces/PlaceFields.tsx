import {currencies, routes} from '@hallkeep/contract';
import {useRead} from '../../store/queries';
import {LongChoiceField} from '../fields';

const currencyChoices = currencies.map(({code, name}) => ({
  id: code,
  title: `${code} – ${name}`,
}));

export function PlaceFields() {
  const zones = useRead(routes.listTimeZones, {});
  const zoneChoices = zones.data?.names.map(id => ({
    id,
    title: id.replaceAll('_', ' '),
  }));
  return (
    <>
      <LongChoiceField
        name="currency"
        label="Currency"
        hint="Fixed once the first amount is saved."
        choices={{data: currencyChoices}}
      />
      <LongChoiceField
        name="timeZone"
        label="Time zone"
        hint="Decides when a day begins, for everyone here."
        choices={{...zones, data: zoneChoices}}
      />
    </>
  );
}
