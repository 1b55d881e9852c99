import {sql} from 'kysely';
import type {InvoiceContact} from '@hallkeep/contract';

/**
 * A JSON column for queries on `invoices`: the invoiced person, or the invoiced
 * unit's current residents who had moved in by the issue date.
 */
export const invoiceContacts = sql<InvoiceContact[]>`(
  select coalesce(json_agg(contact order by contact.name), '[]')
  from (
    select people.id, people.name, people.email, people.phone
    from people
    where people.workspace_id = invoices.workspace_id
      and people.id = any(invoices.person_id || array(
        select r.person_id from residencies r
        where r.workspace_id = invoices.workspace_id and r.unit_id = invoices.unit_id
          and r.starts_on <= invoices.issued_on))
  ) contact)`;

export const getUniqueEmails = (contacts: InvoiceContact[]) => [
  ...new Set(contacts.flatMap(({email}) => email ?? [])),
];
