import type {Meeting} from '@hallkeep/contract';
import {Card, NumberedList, Text} from '../common';

export function MinutesTextCard({meeting}: {meeting: Meeting}) {
  const {notes, resolutions} = meeting;
  if (!notes && resolutions.length === 0) {
    return null;
  }
  return (
    <Card>
      {!!notes && <Text selectable>{notes}</Text>}
      {resolutions.length > 0 && <Text weight="bold">Resolutions</Text>}
      <NumberedList items={resolutions.map(({text}) => text)} />
    </Card>
  );
}
