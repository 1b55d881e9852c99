import {decisionNouns} from '../../constants/visitors';
import {useAppDispatch} from '../../store/hooks';
import {decisionResolved} from '../../store/slices/decisionQueueSlice';
import type {QueuedDecision} from '../../store/slices/decisionQueueSlice';
import {Notice} from '../common';

/** Reports a decision that the server refused, until the user dismisses it. */
export function RefusalNotice({decision}: {decision: QueuedDecision}) {
  const dispatch = useAppDispatch();
  const {idempotencyKey, visitorName, body, refusal} = decision;
  const noun = decisionNouns[body.status].toLowerCase();
  return (
    <Notice
      tone="red"
      message={`Your ${noun} of ${visitorName} was not saved. ${refusal}`}
      action={{
        label: 'Dismiss',
        onPress: () => dispatch(decisionResolved({idempotencyKey})),
      }}
    />
  );
}
