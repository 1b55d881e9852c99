import {field, routes} from '@hallkeep/contract';
import type {Badge, Person} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {RecordField} from '../fields';
import {FormSheet} from '../pages';
import {activeCustomerSource, badgeSource} from './loyaltySources';

const schema = routes.awardBadge.body.shape({badgeId: field.id});

interface Props {
  /** The sheet asks for whichever of `badge` and `person` is missing. */
  badge?: Badge;
  person?: Person;
  onClose(): void;
}

export function AwardBadgeSheet({badge, person, onClose}: Props) {
  const awardBadge = useWrite(routes.awardBadge);
  return (
    <FormSheet
      title="Award badge"
      subtitle={(badge ?? person)?.name}
      schema={schema}
      initial={{badgeId: badge?.id, personId: person?.id}}
      onSubmit={({badgeId, personId}) =>
        awardBadge({id: badgeId, body: {personId}})
      }
      done="Badge awarded"
      onClose={onClose}>
      {!badge && (
        <RecordField name="badgeId" label="Badge" source={badgeSource} />
      )}
      {!person && (
        <RecordField
          name="personId"
          label="Customer"
          source={activeCustomerSource}
        />
      )}
    </FormSheet>
  );
}
