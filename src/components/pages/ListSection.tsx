import type {Page} from '@hallkeep/contract';
import {useRead} from '../../store/queries';
import type {ItemOf, ListRoute, Reading, RouteInput} from '../../store/queries';
import {Button, Notice, Section, Skeleton, Text} from '../common';
import type {SectionProps} from '../common';
import {ListRow} from './ListRow';
import type {CardOf} from './ListRow';

interface Props<R extends ListRoute> extends SectionProps {
  route: R;
  input: RouteInput<R>;
  Card: CardOf<ItemOf<R>>;
  empty: string;
  /** Offered when there is more than the input's `limit`. */
  onSeeAll?(): void;
}

/** The first rows of a list, as a section of a record's page. */
export function ListSection<R extends ListRoute>(props: Props<R>) {
  const {route, input, Card, empty, onSeeAll, children, ...section} = props;
  const {data, failure, refresh} = useRead(route, input) as Reading<
    Page<ItemOf<R>>
  >;
  return (
    <Section {...section}>
      {children}
      {data?.items.map(item => (
        <ListRow key={item.id} Card={Card} item={item} />
      ))}
      {data?.items.length === 0 && (
        <Text size={14} tone="muted">
          {empty}
        </Text>
      )}
      {!!data?.nextCursor && onSeeAll && (
        <Button label="See all" look="link" onPress={onSeeAll} />
      )}
      {!data && !failure && <Skeleton rows={1} />}
      {!data && failure && (
        <Notice
          tone="yellow"
          message={failure.message}
          action={{label: 'Retry', onPress: refresh}}
        />
      )}
    </Section>
  );
}
