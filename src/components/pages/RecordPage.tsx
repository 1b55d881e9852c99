import type {ReactNode} from 'react';
import {useIsOffline} from '../../store/hooks';
import type {Reading} from '../../store/queries';
import {IconButton} from '../common';
import {Pending} from './Pending';
import {ScrollPage} from './ScrollPage';
import type {ScrollPageProps} from './ScrollPage';

interface Props<Data> extends Omit<ScrollPageProps, 'children'> {
  reading: Reading<Data>;
  /** Shows a pencil. Pass false where the role may not edit. */
  onEdit?: ((data: Data) => void) | false;
  /** Shown below the record and mounted before it loads, so their requests run in parallel. */
  sections?: ReactNode;
  /** What needs the record and goes below `sections`, such as an archive button. */
  renderEnd?(data: Data): ReactNode;
  children(data: Data): ReactNode;
}

/** A page about one read, with its skeleton, error and offline states. */
export function RecordPage<Data>({
  children,
  onEdit,
  sections,
  renderEnd,
  ...page
}: Props<Data>) {
  const isOffline = useIsOffline();
  const {data, failure} = page.reading;
  const actions = (
    <>
      {page.actions}
      {onEdit && data && (
        <IconButton
          icon="pencil-outline"
          label="Edit"
          disabled={isOffline}
          onPress={() => onEdit(data)}
        />
      )}
    </>
  );
  return (
    <ScrollPage {...page} actions={actions}>
      {data ? children(data) : <Pending reading={page.reading} />}
      {(!!data || !failure) && sections}
      {!!data && renderEnd?.(data)}
    </ScrollPage>
  );
}
