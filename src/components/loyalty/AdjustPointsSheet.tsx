import {MAX_POINTS, countOf, field, routes} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {optionsOf} from '../common';
import {ChoiceField, NumberField, TextField} from '../fields';
import {FormSheet} from '../pages';

const directions = ['add', 'deduct'] as const;

// The numeric keypad has no minus key, so the sign is a field of its own.
const schema = routes.adjustPoints.body.shape({
  direction: field.oneOf(directions),
  points: field.integer(1, MAX_POINTS),
});

export function AdjustPointsSheet({
  person,
  onClose,
}: {
  person: Person;
  onClose(): void;
}) {
  const adjustPoints = useWrite(routes.adjustPoints);
  return (
    <FormSheet
      title="Adjust points"
      subtitle={`${person.name} · ${countOf(person.pointsBalance, 'point')} to spend`}
      schema={schema}
      initial={{direction: 'add'}}
      onSubmit={({direction, points, reason}) =>
        adjustPoints({
          id: person.id,
          body: {reason, points: direction === 'add' ? points : -points},
        })
      }
      done="Points adjusted"
      onClose={onClose}>
      <ChoiceField
        name="direction"
        label="Add or deduct"
        options={optionsOf(directions)}
      />
      <NumberField
        name="points"
        label="Points"
        hint="This also counts towards their tier."
      />
      <TextField name="reason" label="Reason" />
    </FormSheet>
  );
}
