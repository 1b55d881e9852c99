import {incidentStatuses} from '@hallkeep/contract';
import type {IncidentStatus} from '@hallkeep/contract';
import {ProgressSteps} from '../common';

// `closed` shares the last step, because five labels do not fit a narrow phone.
export function IncidentProgress({status}: {status: IncidentStatus}) {
  const isClosed = status === 'closed';
  return (
    <ProgressSteps
      steps={[
        {label: 'Open', icon: 'alert-circle-outline'},
        {label: 'Assigned', icon: 'account-hard-hat'},
        {label: 'In progress', icon: 'wrench'},
        {label: isClosed ? 'Closed' : 'Resolved', icon: 'flag-checkered'},
      ]}
      reached={incidentStatuses.indexOf(isClosed ? 'resolved' : status) + 1}
    />
  );
}
