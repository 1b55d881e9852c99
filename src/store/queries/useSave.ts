import {useState} from 'react';
import type {BodyOf, ReplyOf, Route} from '@hallkeep/contract';
import {failureOf} from '../../api/ApiError';
import {isSameData} from '../../utils/data/isSameData';
import type {RouteInput} from './routeInput';
import {useWrite} from './useWrite';

interface Versioned {
  id: string;
  version: number;
}

/**
 * Patches a record with the fields that differ from when the form opened. If
 * someone else got there first, says so once, and lets the user save over them.
 */
export function useEdit<R extends Route>(route: R, record?: Versioned) {
  const write = useWrite(route);
  const [opened] = useState<Record<string, unknown>>({...record});
  const [version, setVersion] = useState(record?.version);

  return async (values: Omit<BodyOf<R>, 'version'>) => {
    const changes = Object.entries(values).filter(
      ([name, value]) => !isSameData(opened[name], value),
    );
    const body = {...Object.fromEntries(changes), version};
    try {
      return await write({id: record?.id, body} as object as RouteInput<R>);
    } catch (error) {
      const {current, message} = failureOf(error);
      if (!current) {
        throw error;
      }
      setVersion((current as Versioned).version);
      throw new Error(`${message} Save again to put your changes over theirs.`);
    }
  };
}

/** Lets one form both create and edit. */
export function useSave<Create extends Route, Update extends Route>(
  createRoute: Create,
  updateRoute: Update,
  record?: Versioned,
) {
  const create = useWrite(createRoute);
  const edit = useEdit(updateRoute, record);
  return (body: BodyOf<Create>): Promise<ReplyOf<Create> | ReplyOf<Update>> =>
    record
      ? edit(body as unknown as BodyOf<Update>)
      : create({body} as object as RouteInput<Create>);
}
