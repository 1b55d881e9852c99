import {useState} from 'react';
import type {Coordinates} from '../../device/Device';
import {useDevice} from '../../providers/deviceContext';
import {useTask} from '../../utils/feedback/useTask';
import {useFormField} from '../../utils/forms/useFormField';
import {Button} from '../common';
import {FieldFrame} from '../fields';
import type {FieldProps} from '../fields';
import {LocationPreview} from './LocationPreview';

/** Holds coordinates, or null. Location permission is requested only on the button press. */
export function LocationField({name, label}: FieldProps) {
  const {getCurrentLocation} = useDevice();
  const {run, isBusy} = useTask();
  const [hint, setHint] = useState<string>();
  const {value, error, setValue} = useFormField<Coordinates>(
    name,
    isBusy ? 'Wait for your location to be found.' : undefined,
  );

  async function attachLocation() {
    setHint(undefined);
    try {
      const location = await getCurrentLocation();
      if (location) {
        await setValue(location);
      } else {
        setHint('Location access is off, so the report goes without one.');
      }
    } catch {
      setHint('Your location could not be found. Try again, or go without.');
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {value ? (
        <>
          <LocationPreview {...value} />
          <Button
            look="link"
            label="Remove location"
            onPress={() => setValue(null)}
          />
        </>
      ) : (
        <Button
          look="outline"
          icon="map-marker-outline"
          label="Attach location"
          busy={isBusy}
          onPress={() => run(attachLocation)}
        />
      )}
    </FieldFrame>
  );
}
