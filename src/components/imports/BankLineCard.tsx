import {createContext, useContext} from 'react';
import {View} from 'react-native';
import type {BankLine, BankLineStatus, MatchReason} from '@hallkeep/contract';
import {bankLineStatusPills} from '../../constants/imports';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useIsOffline} from '../../store/hooks';
import {ActionButton, Button, ButtonRow, Card, Notice, Text} from '../common';
import type {IconName} from '../common';
import {useAssignBankLine} from './useAssignBankLine';

/** Opens the screen's `DebtorSheet`, whose list cannot be nested in a row of another list. */
export const ChooseDebtorContext = createContext((_: BankLine) => {});

const statusIcons: Record<BankLineStatus, IconName> = {
  matched: 'link-variant',
  unmatched: 'help-circle-outline',
  recorded: 'check-circle-outline',
  duplicate: 'content-duplicate',
};

function describeMatch({status, reason, debtorName, keyedIn}: BankLine) {
  if (status === 'duplicate') {
    return 'Recorded from another statement';
  }
  if (!reason) {
    return 'Not matched to anyone';
  }
  const descriptions: Record<MatchReason, string> = {
    invoiceNumber: `${debtorName}, by invoice number`,
    unit: `${debtorName}, by unit`,
    name: `${debtorName}, by name`,
    reference: `${debtorName}, by reference`,
    amount: `${debtorName}, by amount only`,
    manual: `${debtorName}, chosen by hand`,
    separatePayment: `${debtorName}, as a separate payment`,
    exceedsBalance: `More than ${debtorName} has left to pay`,
    possibleDuplicate: `Another statement recorded this amount for ${debtorName} on the same day`,
    paymentChanged: `The payment keyed in for ${debtorName} has been reversed or matched elsewhere`,
  };
  return keyedIn
    ? `${descriptions[reason]}. Already keyed in, so no payment is added.`
    : descriptions[reason];
}

export function BankLineCard({item}: {item: BankLine}) {
  const stack = useStack();
  const isOffline = useIsOffline();
  const {day, money} = useWorkspace();
  const chooseDebtor = useContext(ChooseDebtorContext);
  const assignLine = useAssignBankLine();
  const {status, debtorId} = item;
  const isMatched = status === 'matched';
  const statementAction = debtorId
    ? {
        label: 'Account',
        onPress: () => stack.navigate('Statement', {id: debtorId}),
      }
    : undefined;

  return (
    <Card>
      <View>
        <View className="flex-row items-center justify-between">
          <Text size={14} tone="muted">
            {day(item.paidOn)}
          </Text>
          <Text weight="figures">{money(item.amountMinor)}</Text>
        </View>
        <Text selectable weight="bold">
          {item.description}
        </Text>
      </View>
      <Notice
        tone={bankLineStatusPills[status].tone}
        icon={statusIcons[status]}
        message={describeMatch(item)}
        action={statementAction}
      />
      {(isMatched || status === 'unmatched') && (
        <ButtonRow>
          {isMatched && (
            <ActionButton
              pill
              look="outline"
              label="Unmatch"
              onPress={() => assignLine(item, {debtorId: null})}
            />
          )}
          <Button
            pill
            look={isMatched ? 'outline' : 'primary'}
            label={isMatched ? 'Change' : 'Choose who paid'}
            disabled={isOffline}
            onPress={() => chooseDebtor(item)}
          />
        </ButtonRow>
      )}
      {isMatched && item.keyedIn && (
        <ActionButton
          look="link"
          label="This is a separate payment"
          onPress={() => assignLine(item, {debtorId, asNewPayment: true})}
        />
      )}
    </Card>
  );
}
