import {useContext} from 'react';
import {findExportableList, getListFileName, routes} from '@hallkeep/contract';
import type {Route} from '@hallkeep/contract';
import {WorkspaceContext} from '../../providers/workspaceContext';
import {useDownload} from '../../store/queries';
import {ExportButton} from './ExportButton';

interface Props {
  route: Route;
  /** The path parameters and filters that the list is read with. */
  input: {id?: string; query?: object};
}

/** Renders nothing if the list has no export, or the role may not export. */
export function ListExportButton({route, input: {id, query}}: Props) {
  // Null in the lists that are shown before a workspace is open.
  const workspace = useContext(WorkspaceContext);
  const download = useDownload(routes.exportList);
  const list = findExportableList(route);
  if (!list || !workspace?.can(routes.exportList.access)) {
    return null;
  }
  const fileName = getListFileName(list, workspace.today);
  return (
    <ExportButton
      onExport={() => download({list, query: {...query, id}}, fileName)}
    />
  );
}
