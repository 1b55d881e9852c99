import {countOf, formatNumber} from '@hallkeep/contract';
import type {BookCheckResult} from '@hallkeep/contract';
import {Notice, RowCard, Text} from '../common';

export function BookCheckCard({check}: {check: BookCheckResult}) {
  const {title, checkedCount, differenceCount, differences} = check;
  const hasPassed = differenceCount === 0;
  const unlistedCount = differenceCount - differences.length;
  return (
    <RowCard
      icon={hasPassed ? 'check' : 'not-equal-variant'}
      tone={hasPassed ? 'green' : 'red'}
      title={title}
      details={[
        `${formatNumber(checkedCount)} checked`,
        !hasPassed && countOf(differenceCount, 'difference'),
      ]}>
      {differences.map(({message}, index) => (
        <Notice key={index} tone="red" message={message} />
      ))}
      {unlistedCount > 0 && (
        <Text size={14} tone="muted">
          And {formatNumber(unlistedCount)} more.
        </Text>
      )}
    </RowCard>
  );
}
