import {formatDay} from '@hallkeep/contract';
import type {OfficeTerm} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Avatar, Facts, RowCard} from '../common';

const formatTerm = ({startsOn, endsOn}: OfficeTerm) =>
  endsOn
    ? `${formatDay(startsOn)} to ${formatDay(endsOn)}`
    : `From ${formatDay(startsOn)}`;

export function OfficeTermCard({item: term}: {item: OfficeTerm}) {
  const stack = useStack();
  const {can} = useWorkspace();
  const openForm = () => stack.navigate('OfficeTermForm', {term});
  return (
    <RowCard
      leading={<Avatar name={term.personName} />}
      title={term.personName}
      details={[term.title, term.signsMinutes && 'Signs minutes']}
      onPress={can('polls:full') ? openForm : undefined}>
      <Facts of={{Term: formatTerm(term)}} />
    </RowCard>
  );
}
