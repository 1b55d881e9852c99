export {CreateWorkspaceScreen as CreateWorkspace} from './CreateWorkspaceScreen';
export {ProfileScreen as Profile} from './ProfileScreen';
export {WorkspaceFormScreen as WorkspaceForm} from './WorkspaceFormScreen';
export {WorkspacePickerScreen as WorkspacePicker} from './WorkspacePickerScreen';
export {WorkspaceSettingsScreen as WorkspaceSettings} from './WorkspaceSettingsScreen';
