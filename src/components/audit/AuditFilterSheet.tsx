import {useRef} from 'react';
import type {InferType} from 'yup';
import {field, getEntityLabel, inWords, routes} from '@hallkeep/contract';
import {useRead} from '../../store/queries';
import {DateField, LongChoiceField, RecordField} from '../fields';
import type {RecordSource} from '../fields';
import {FormSheet} from '../pages';
import {holderOf} from '../team/MembershipCard';

const schema = field.shape({
  actorId: field.id.notRequired(),
  entity: field.text(100).notRequired(),
  from: field.day.notRequired(),
  to: field.day.notRequired(),
});

export type AuditFilters = InferType<typeof schema> & {actorName?: string};

const userSource: RecordSource<typeof routes.listMemberships> = {
  route: routes.listMemberships,
  describe: membership => ({
    title: holderOf(membership),
    detail: inWords(membership.role),
  }),
  idOf: ({userId}) => userId,
};

interface Props {
  filters: AuditFilters;
  onApply(filters: AuditFilters): void;
  onClose(): void;
}

export function AuditFilterSheet({filters, onApply, onClose}: Props) {
  const actorName = useRef(filters.actorName);
  const logged = useRead(routes.listAuditEntities, {});
  const entities = logged.data?.entities
    .map(id => ({id, title: getEntityLabel(id)}))
    .sort((a, b) => a.title.localeCompare(b.title));
  return (
    <FormSheet
      title="Filter the log"
      submitLabel="Apply"
      schema={schema}
      initial={filters}
      onSubmit={async chosen =>
        onApply({...chosen, actorName: actorName.current})
      }
      onClose={onClose}>
      <RecordField
        optional
        name="actorId"
        label="User"
        placeholder="Anyone"
        source={userSource}
        initialTitle={filters.actorName}
        onPick={membership => (actorName.current = holderOf(membership))}
      />
      <LongChoiceField
        optional
        name="entity"
        label="Kind of record"
        placeholder="Any"
        choices={{...logged, data: entities}}
      />
      <DateField optional name="from" label="From" placeholder="The start" />
      <DateField optional name="to" label="To" placeholder="Now" />
    </FormSheet>
  );
}
