import {useState} from 'react';
import {getEntityLabel, routes} from '@hallkeep/contract';
import {AuditEntryCard} from '../../components/audit/AuditEntryCard';
import {AuditFilterSheet} from '../../components/audit/AuditFilterSheet';
import type {AuditFilters} from '../../components/audit/AuditFilterSheet';
import {IconButton, Notice} from '../../components/common';
import {ListPage} from '../../components/pages';
import {useWorkspace} from '../../providers/workspaceContext';

export function AuditLogScreen() {
  const {day} = useWorkspace();
  const [filters, setFilters] = useState<AuditFilters>({});
  const [isFiltering, setFiltering] = useState(false);
  const {actorName, ...query} = filters;
  const inForce = [
    query.actorId && actorName,
    query.entity && getEntityLabel(query.entity),
    query.from && `from ${day(query.from)}`,
    query.to && `to ${day(query.to)}`,
  ].filter(Boolean);

  return (
    <>
      <ListPage
        title="Audit log"
        route={routes.listAudit}
        input={{
          query: Object.fromEntries(
            Object.entries(query).filter(([, value]) => value),
          ),
        }}
        searchHint="Name, words or number"
        filters={[
          {label: 'All'},
          {label: 'Not permitted', query: {action: 'denied'}},
          {label: 'Removed', query: {action: 'delete'}},
        ]}
        Card={AuditEntryCard}
        renderActions={() => (
          <IconButton
            icon="filter-variant"
            label="Filter the log"
            onPress={() => setFiltering(true)}
          />
        )}
        summary={
          inForce.length > 0 && (
            <Notice
              icon="filter-variant"
              message={inForce.join(' · ')}
              action={{label: 'Clear', onPress: () => setFilters({})}}
            />
          )
        }
        empty={{
          icon: 'history',
          title: 'No entries',
          message: 'Nothing on record fits these filters.',
        }}
      />
      {isFiltering && (
        <AuditFilterSheet
          filters={filters}
          onApply={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
}
