import type {Import} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Button, RowCard, Section} from '../common';
import {ImportProblemCard} from './ImportProblemCard';

const SHOWN_PROBLEM_COUNT = 3;

/** The first rows that are left out, and the first that are imported. */
export function ImportRowsSections({fileImport}: {fileImport: Import}) {
  const stack = useStack();
  const {money} = useWorkspace();
  const {id, problems, samples, status} = fileImport;
  return (
    <>
      {problems.length > 0 && (
        <Section
          title={status === 'preview' ? 'Rows to check' : 'Rows left out'}
          action={
            problems.length > SHOWN_PROBLEM_COUNT && (
              <Button
                look="link"
                label="See all"
                onPress={() => stack.navigate('ImportProblemList', {id})}
              />
            )
          }>
          {problems.slice(0, SHOWN_PROBLEM_COUNT).map(problem => (
            <ImportProblemCard key={problem.id} item={problem} />
          ))}
        </Section>
      )}
      {samples.length > 0 && (
        <Section title="First rows, as read">
          {samples.map(({title, detail, amountMinor}, index) => (
            <RowCard
              key={index}
              title={title}
              details={[detail]}
              figure={
                amountMinor === undefined ? undefined : money(amountMinor)
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
