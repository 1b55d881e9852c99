import type {ReactNode} from 'react';
import type {Reading} from '../../store/queries';
import {ActionButton, EmptyState, Skeleton} from '../common';
import {ScrollPage} from '../pages';

interface Props<Report> {
  title: string;
  check: Reading<Report>;
  /** Shown above the skeleton while the check runs. */
  progress?: ReactNode;
  children(report: Report): ReactNode;
}

export function CheckPage<Report>({
  title,
  check,
  progress,
  children,
}: Props<Report>) {
  const {data, failure, refresh} = check;
  return (
    <ScrollPage
      title={title}
      reading={check}
      footer={
        !!data && (
          <ActionButton look="outline" label="Check again" onPress={refresh} />
        )
      }>
      {!!data && children(data)}
      {failure && (
        <EmptyState
          icon="alert-circle-outline"
          title="The check did not finish"
          message={failure.message}
          action={{label: 'Retry', onPress: refresh}}
        />
      )}
      {!data && !failure && (
        <>
          {progress}
          <Skeleton />
        </>
      )}
    </ScrollPage>
  );
}
