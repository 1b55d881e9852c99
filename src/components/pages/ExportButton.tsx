import {ActionIconButton} from '../common';

export function ExportButton({onExport}: {onExport(): Promise<unknown>}) {
  return (
    <ActionIconButton
      icon="tray-arrow-down"
      label="Export as CSV"
      onPress={onExport}
    />
  );
}
