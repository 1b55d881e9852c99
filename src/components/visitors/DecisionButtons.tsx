import {useState} from 'react';
import {canApproveVisitor} from '@hallkeep/contract';
import type {VisitorSummary} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {DecisionStatus} from '../../store/slices/decisionQueueSlice';
import {enqueueDecision} from '../../store/visitorDecisions';
import {useSettled} from '../../utils/time/useSettled';
import {Button, ButtonRow, ConfirmSheet, Text} from '../common';

const DOUBLE_TAP_MS = 500;

/** A decision shifts the list, so the second tap of a double tap would hit another visitor. */
function useIsDebouncing() {
  const count = useAppSelector(state => state.decisionQueue.enqueuedCount);
  return useSettled(count, DOUBLE_TAP_MS) !== count;
}

/** The gate's actions for a visitor who is expected or inside. They work offline. */
export function DecisionButtons({visitor}: {visitor: VisitorSummary}) {
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const disabled = useIsDebouncing();
  const [isConfirming, setConfirming] = useState(false);
  const decide = (status: DecisionStatus) =>
    dispatch(enqueueDecision(visitor, status));

  if (visitor.status === 'approved') {
    return (
      <ButtonRow>
        <Button
          pill
          look="outline"
          label="Check out"
          disabled={disabled}
          onPress={() => decide('checked_out')}
        />
      </ButtonRow>
    );
  }
  const {expectedDate, name} = visitor;
  return (
    <ButtonRow>
      <Button
        pill
        look="outline"
        label="Reject"
        disabled={disabled}
        onPress={() => setConfirming(true)}
      />
      {canApproveVisitor(workspace, expectedDate, workspace.today) ? (
        <Button
          pill
          label="Approve"
          disabled={disabled}
          onPress={() => decide('approved')}
        />
      ) : (
        <Text size={12} tone="muted" className="flex-1 self-center text-center">
          Not for today: only a manager can approve.
        </Text>
      )}
      {isConfirming && (
        <ConfirmSheet
          danger
          title={`Reject ${name}?`}
          message="They will have to be registered again to come in."
          confirmLabel="Reject"
          onConfirm={() => decide('rejected')}
          onClose={() => setConfirming(false)}
        />
      )}
    </ButtonRow>
  );
}
