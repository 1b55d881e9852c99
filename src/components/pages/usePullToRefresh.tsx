import {RefreshControl} from 'react-native';
import {palette} from '@hallkeep/contract';
import {useAppDispatch} from '../../store/hooks';
import type {Reading} from '../../store/queries';
import {refetchTopics} from '../../store/queries/serverQueries';
import {useTask} from '../../utils/feedback/useTask';

/** Refreshes all that the screen shows, and spins for as long as its main read does. */
export function usePullToRefresh(reading?: Reading<unknown>) {
  const dispatch = useAppDispatch();
  const {run, isBusy} = useTask();
  const refresh = () => {
    dispatch(refetchTopics());
    return reading?.refresh();
  };
  return (
    reading && (
      <RefreshControl
        refreshing={isBusy}
        onRefresh={() => run(refresh)}
        colors={[palette.purple]}
        tintColor={palette.purple}
      />
    )
  );
}
