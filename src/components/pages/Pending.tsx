import type {Reading} from '../../store/queries';
import {EmptyState, Skeleton} from '../common';

/** Stands in for a read that has no data: a skeleton, or its error with Retry. */
export function Pending({reading}: {reading: Reading<unknown>}) {
  const {failure, refresh} = reading;
  if (!failure) {
    return <Skeleton />;
  }
  const isOffline = failure.code === 'unreachable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? 'Not saved on this phone' : 'This did not load'}
      message={failure.message}
      action={{label: 'Retry', onPress: refresh}}
    />
  );
}
