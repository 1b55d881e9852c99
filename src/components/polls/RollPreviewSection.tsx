import {formatNumber, routes} from '@hallkeep/contract';
import type {ReplyOf} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {Card, Facts, Text} from '../common';
import {ListSection} from '../pages';
import {MemberWithoutAccountCard} from './MemberWithoutAccountCard';

const PREVIEW_ROW_COUNT = 3;

export function RollPreviewSection({
  pollId: id,
  preview,
  paidUpOnly,
}: {
  pollId: string;
  preview?: ReplyOf<typeof routes.getRollPreview>;
  paidUpOnly?: boolean;
}) {
  const stack = useStack();
  return (
    <ListSection
      title="Who can vote"
      route={routes.listMembersWithoutAccount}
      input={{id, query: {limit: PREVIEW_ROW_COUNT}}}
      Card={MemberWithoutAccountCard}
      empty="Nobody is left out for lack of an account."
      onSeeAll={() => stack.navigate('MemberWithoutAccountList', {id})}>
      {preview && (
        <Card>
          <Facts
            of={{
              'Could vote today': formatNumber(preview.eligible),
              'In arrears': paidUpOnly && formatNumber(preview.inArrearsCount),
              'Without an account': formatNumber(preview.withoutAccountCount),
            }}
          />
          <Text size={14} tone="muted">
            The roll is fixed when voting opens.
            {preview.withoutAccountCount > 0 &&
              ' The members below cannot vote unless they are invited and sign in before then.'}
          </Text>
        </Card>
      )}
    </ListSection>
  );
}
