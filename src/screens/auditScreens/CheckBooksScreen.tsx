import {BookCheckCard} from '../../components/audit/BookCheckCard';
import {CheckPage} from '../../components/audit/CheckPage';
import {CheckResultCard} from '../../components/audit/CheckResultCard';
import {Section} from '../../components/common';
import {useWorkspace} from '../../providers/workspaceContext';
import {useBooksCheck} from '../../store/queries';

const BALANCED = {
  title: 'The books balance',
  message:
    'Every figure was worked out again from its records, and they all agree.',
};
const NOT_BALANCED = {
  title: 'The books do not balance',
  message:
    'Some figures differ from their records. Look them up in the audit log, and tell whoever runs your server.',
};

export function CheckBooksScreen() {
  const check = useBooksCheck(useWorkspace().id);
  return (
    <CheckPage title="Check the books" check={check}>
      {({balanced, checks}) => (
        <>
          <CheckResultCard
            passed={balanced}
            {...(balanced ? BALANCED : NOT_BALANCED)}
          />
          <Section title="What was checked">
            {checks.map(result => (
              <BookCheckCard key={result.name} check={result} />
            ))}
          </Section>
        </>
      )}
    </CheckPage>
  );
}
