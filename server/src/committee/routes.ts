import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {listOfficeTerms, officeTerms} from './queries';
import {createOfficeTerm, updateOfficeTerm} from './saveOfficeTerm';

export const committeeDomain: Domain = {
  constraints: {
    office_term_ends_after_start: {
      field: 'endsOn',
      message: 'A term cannot end before it starts.',
    },
  },
  handlers: [
    handle(routes.listOfficeTerms, (scope, {query}) =>
      listOfficeTerms(scope, query),
    ),

    handle(routes.createOfficeTerm, (tx, {body}) => createOfficeTerm(tx, body)),

    handle(routes.updateOfficeTerm, (tx, {id, body}) =>
      updateOfficeTerm(tx, id, body),
    ),

    handle(routes.deleteOfficeTerm, async (tx, {id}) => {
      await officeTerms.remove(tx, id);
    }),
  ],
};
