import type {Page, QueryOf, Route, Workspace} from '@hallkeep/contract';
import {pathOf} from '@hallkeep/contract';
import type {Client} from '../server/Client';

export interface VisitContext {
  /** Signed in with the role that is being captured. */
  client: Client;
  workspace: Workspace;
}

/** Resolves to undefined when the role has no suitable record, which skips the visit. */
export type ParamsLoader<Params = object> = (
  context: VisitContext,
) => Promise<Params | undefined>;

export interface Visit {
  screen: string;
  /** Distinguishes visits to the same screen. */
  variant?: string;
  loadParams?: ParamsLoader;
  /** Buttons to tap first. The visit is skipped when the role is not offered one. */
  taps?: string[];
}

type RecordId = {id: string};

export const loadFirstItem =
  <R extends Route>(
    route: R,
    query?: QueryOf<R> & object,
  ): ParamsLoader<RecordId> =>
  async ({client, workspace}) => {
    const path = pathOf(route, {workspaceId: workspace.id});
    const page = await client.send('GET', path, {query});
    return (page as Page<RecordId>).items[0];
  };

/** Loads `{id}` of the first item of a list, with `otherParams`. */
export const loadFirstId =
  <R extends Route>(
    route: R,
    query?: QueryOf<R> & object,
    otherParams?: object,
  ): ParamsLoader<RecordId> =>
  async context => {
    const item = await loadFirstItem(route, query)(context);
    return item && {id: item.id, ...otherParams};
  };

/** Loads `{[paramName]: record}`, reading the whole record from `route`. */
export const loadRecord =
  (
    paramName: string,
    route: Route,
    loadId: ParamsLoader<RecordId>,
  ): ParamsLoader =>
  async context => {
    const {client, workspace} = context;
    const params = await loadId(context);
    if (!params) {
      return undefined;
    }
    const path = pathOf(route, {workspaceId: workspace.id, ...params});
    return {[paramName]: await client.send('GET', path)};
  };
