import {ActionButton} from './ActionButton';

interface Props {
  record: {id: string; version: number; archived: boolean};
  /** What archiving does, for the question asked first. */
  effect: string;
  update(input: {
    id: string;
    body: {version: number; archived: boolean};
  }): Promise<unknown>;
}

export function ArchiveButton({
  record: {id, version, archived},
  effect,
  update,
}: Props) {
  const toggle = () => update({id, body: {version, archived: !archived}});
  return archived ? (
    <ActionButton
      label="Restore"
      look="outline"
      done="Restored"
      onPress={toggle}
    />
  ) : (
    <ActionButton
      label="Archive"
      look="danger"
      confirm={{title: 'Archive this?', message: effect}}
      done="Archived"
      onPress={toggle}
    />
  );
}
