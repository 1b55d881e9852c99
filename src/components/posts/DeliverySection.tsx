import {countOf, formatNameList, formatNumber} from '@hallkeep/contract';
import type {PostDetail} from '@hallkeep/contract';
import {Notice, ProgressBar, RowCard, Section} from '../common';

function describeDelivery(post: PostDetail) {
  const {recipientCount = 0, sentCount = 0} = post.delivery ?? {};
  if (recipientCount > 0) {
    return `Sent to ${formatNumber(sentCount)} of ${countOf(recipientCount, 'address', 'addresses')}`;
  }
  if (post.mailAudience === 'nobody' || post.archived) {
    return 'Not mailed';
  }
  return post.status === 'draft'
    ? 'Goes out when you publish'
    : 'Nobody had an e-mail address';
}

export function DeliverySection({post}: {post: PostDetail}) {
  const {delivery, mailAudience} = post;
  if (!delivery || post.kind !== 'announcement') {
    return null;
  }
  const {units, recipientCount, sentCount, failingCount, heldCount} = delivery;
  return (
    <Section title="Mail">
      <RowCard
        icon="email-fast-outline"
        title={describeDelivery(post)}
        details={[
          mailAudience === 'nobody' && 'Edit it to choose who gets a copy',
          mailAudience === 'everyone' && 'Everyone with an address',
          mailAudience === 'units' &&
            formatNameList(units.map(({label}) => label)),
        ]}>
        {sentCount < recipientCount && (
          <ProgressBar label="Sent" fraction={sentCount / recipientCount} />
        )}
        {failingCount > 0 && (
          <Notice
            tone="yellow"
            message={`The mail server has not taken ${countOf(failingCount, 'mail')} yet. Hallkeep keeps trying.`}
          />
        )}
        {heldCount > 0 && (
          <Notice
            tone="yellow"
            message={`The daily limit is reached. ${countOf(heldCount, 'mail')} will follow within a day.`}
          />
        )}
      </RowCard>
    </Section>
  );
}
