import {useState} from 'react';
import type {ReactNode} from 'react';
import type {QueryOf} from '@hallkeep/contract';
import {useIsOffline} from '../../store/hooks';
import {useList} from '../../store/queries';
import type {ItemOf, ListRoute, RouteInput} from '../../store/queries';
import {isSameData} from '../../utils/data/isSameData';
import type {EmptyStateProps} from '../common';
import {ListControls} from './ListControls';
import {ListExportButton} from './ListExportButton';
import type {CardOf} from './ListRow';
import {Page} from './Page';
import {PagedList} from './PagedList';
import {noMatches, useSearch} from './useSearch';

export interface ListFilter<R extends ListRoute> {
  label: string;
  query?: QueryOf<R>;
}

interface Props<R extends ListRoute> {
  title: string;
  route: R;
  /** Path parameters, and filters that always apply. */
  input?: RouteInput<R> & {query?: object};
  filters?: ListFilter<R>[];
  /** The query of the chip to start on, if not the first. */
  startOn?: QueryOf<R>;
  searchHint: string;
  Card: CardOf<ItemOf<R>>;
  empty: EmptyStateProps;
  /** The create action. Pass false where the role may not create. */
  add?: {label: string; onPress(): void} | false;
  /** Header buttons, given the filters in force. */
  renderActions?(query: QueryOf<R>): ReactNode;
  initialRowCount?: number;
  summary?: ReactNode;
  footer?: ReactNode;
}

/** A whole list screen: search, chips, paging, and every state. */
export function ListPage<R extends ListRoute>(props: Props<R>) {
  const {title, route, input, filters, searchHint, Card, empty, add} = props;
  const isOffline = useIsOffline();
  const {q, ...search} = useSearch();
  const [chip, setChip] = useState(() =>
    Math.max(
      filters?.findIndex(
        ({query}) => props.startOn && isSameData(query, props.startOn),
      ) ?? 0,
      0,
    ),
  );
  const filterQuery: object = filters?.[chip]?.query ?? {};
  const query = {...input?.query, ...filterQuery, q};
  const listing = useList(route, {...input!, query});
  const action = add && {...add, disabled: isOffline};
  const isEmpty = listing.data?.length === 0;
  const hasNothingToFind = isEmpty && !filters && !q && search.value === '';

  return (
    <Page
      title={title}
      actions={
        <>
          {props.renderActions?.(query as QueryOf<R>)}
          {!isEmpty && (
            <ListExportButton route={route} input={{...input, query}} />
          )}
        </>
      }
      reading={listing}
      footer={props.footer}>
      {!hasNothingToFind && (
        <ListControls
          search={{...search, hint: searchHint}}
          action={action}
          chipLabels={filters?.map(({label}) => label)}
          chipIndex={chip}
          onPickChip={setChip}
        />
      )}
      <PagedList
        key={JSON.stringify(query)}
        listing={listing}
        Card={Card}
        initialRowCount={props.initialRowCount}
        summary={props.summary}
        empty={q || chip > 0 ? noMatches : {action, ...empty}}
      />
    </Page>
  );
}
