import {routes} from '@hallkeep/contract';
import type {FeeSchedule, QueryOf} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {RecordSheet} from '../fields';
import {cycleLabels} from './FeeScheduleCard';

interface Props {
  title: string;
  query?: QueryOf<typeof routes.listFeeSchedules>;
  onPick(schedule: FeeSchedule): void;
  onClose(): void;
}

export function FeeScheduleSheet({query, ...sheet}: Props) {
  const {money} = useWorkspace();
  return (
    <RecordSheet
      {...sheet}
      route={routes.listFeeSchedules}
      input={{query}}
      describe={({name, amountMinor, cycle}) => ({
        title: name,
        detail: `${money(amountMinor)} · ${cycleLabels[cycle]}`,
      })}
    />
  );
}
