import {routes} from '@hallkeep/contract';
import type {BankLine, BodyOf} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';

type Assignment = Omit<BodyOf<typeof routes.assignBankLine>, 'version'>;

export function useAssignBankLine() {
  const assignBankLine = useWrite(routes.assignBankLine);
  return ({id, version}: BankLine, assignment: Assignment) =>
    assignBankLine({id, body: {version, ...assignment}});
}
