import {ActivityIndicator, View} from 'react-native';
import {palette} from '@hallkeep/contract';
import {useIsOffline} from '../../store/hooks';
import {useTask} from '../../utils/feedback/useTask';
import {IconButton} from '../common';

/** A header button that saves a CSV file, and spins until it is saved. */
export function ExportButton({onExport}: {onExport(): Promise<unknown>}) {
  const isOffline = useIsOffline();
  const {run, isBusy} = useTask();
  return isBusy ? (
    <View className="h-11 w-11 items-center justify-center">
      <ActivityIndicator aria-label="Exporting" color={palette.purple} />
    </View>
  ) : (
    <IconButton
      icon="tray-arrow-down"
      label="Export as CSV"
      disabled={isOffline}
      onPress={() => run(onExport)}
    />
  );
}
