import {formatNumber} from '@hallkeep/contract';
import type {UnreachableDebtor} from '@hallkeep/contract';
import {Section, Sheet, SheetContent, Text} from '../common';
import {ContactCard} from './ContactCard';

const MAX_LISTED_DEBTORS = 50;

interface Props {
  title: string;
  message: string;
  unreachableDebtors: UnreachableDebtor[];
  onClose(): void;
}

/** Reports a mailing's outcome, with phone numbers for the debtors that got no mail. */
export function MailResultSheet({
  message,
  unreachableDebtors,
  ...sheet
}: Props) {
  const unlistedCount = unreachableDebtors.length - MAX_LISTED_DEBTORS;
  return (
    <Sheet {...sheet}>
      <SheetContent>
        <Text tone="muted">{message}</Text>
        {unreachableDebtors
          .slice(0, MAX_LISTED_DEBTORS)
          .map(({id, name, contacts}) => (
            <Section key={id} title={name}>
              {contacts.map(contact => (
                <ContactCard key={contact.id} item={contact} />
              ))}
              {contacts.length === 0 && (
                <Text size={14} tone="muted">
                  No current resident was linked to this unit when it was
                  billed.
                </Text>
              )}
            </Section>
          ))}
        {unlistedCount > 0 && (
          <Text tone="muted">
            and {formatNumber(unlistedCount)} more. Each invoice lists its
            contacts.
          </Text>
        )}
      </SheetContent>
    </Sheet>
  );
}
