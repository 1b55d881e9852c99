import {formatNameList, formatNumber} from '@hallkeep/contract';
import type {BillingRunDetail} from '@hallkeep/contract';
import {Notice} from '../common';

const MAX_LISTED_NAMES = 30;

interface Props {
  run: Pick<BillingRunDetail, 'kind' | 'skipped' | 'unbillable'>;
}

/** Explains what a run or its preview left out. */
export function RunNotices({run: {kind, skipped, unbillable}}: Props) {
  const cause =
    kind === 'units' ? 'no area to charge for' : 'too small to charge';
  return (
    <>
      {skipped > 0 && (
        <Notice message={`${formatNumber(skipped)} skipped: already billed.`} />
      )}
      {unbillable.length > 0 && (
        <Notice
          tone="yellow"
          message={`Not billed, ${cause}: ${formatNameList(unbillable, MAX_LISTED_NAMES)}.`}
        />
      )}
    </>
  );
}
