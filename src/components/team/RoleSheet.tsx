import type {PropsWithChildren} from 'react';
import {routes} from '@hallkeep/contract';
import type {Membership} from '@hallkeep/contract';
import {useEdit} from '../../store/queries';
import {FormSheet} from '../pages';
import {RoleField} from './RoleField';

interface Props extends PropsWithChildren {
  membership: Pick<Membership, 'id' | 'version' | 'role'>;
  subtitle: string;
  onClose(): void;
}

/** Children are further fields of the membership. */
export function RoleSheet({membership, children, ...sheet}: Props) {
  return (
    <FormSheet
      {...sheet}
      title="Change role"
      submitLabel="Save"
      schema={routes.updateMembership.body}
      initial={membership}
      onSubmit={useEdit(routes.updateMembership, membership)}>
      <RoleField />
      {children}
    </FormSheet>
  );
}
