export {JoinCodeScreen as JoinCode} from './JoinCodeScreen';
export {JoinWorkspaceScreen as JoinWorkspace} from './JoinWorkspaceScreen';
