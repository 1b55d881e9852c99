import type {InputOf, Route} from '@hallkeep/contract';
import type {CallOptions} from '../../api/Api';
import {toast} from '../../utils/feedback/toast';
import {callServer} from '../callServer';
import {useAppDispatch} from '../hooks';
import {useWorkspaceId} from './routeInput';
import type {RouteInput} from './routeInput';

/** Saves a route's reply as a file on the device. */
export function useDownload<R extends Route>(route: R) {
  const dispatch = useAppDispatch();
  const workspaceId = useWorkspaceId();
  return async (input: RouteInput<R> & CallOptions, fileName: string) => {
    const request: object = {workspaceId, ...input};
    const saved = await dispatch(
      callServer(api => api.download(route, request as InputOf<R>, fileName)),
    );
    if (saved) {
      toast.done(`Saved ${fileName}`);
    }
  };
}
