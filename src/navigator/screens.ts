// The screens of an open workspace. Each folder exports its own under their route names.
export * from '../screens/activityScreens';
export * from '../screens/auditScreens';
export * from '../screens/catalogueScreens';
export * from '../screens/documentScreens';
export * from '../screens/facilityScreens';
export * from '../screens/incidentScreens';
export * from '../screens/joinScreens';
export * from '../screens/loyaltyScreens';
export * from '../screens/messageScreens';
export * from '../screens/orderScreens';
export * from '../screens/peopleScreens';
export * from '../screens/pollScreens';
export * from '../screens/postScreens';
export * from '../screens/teamScreens';
export * from '../screens/unitScreens';
export * from '../screens/visitorScreens';
export * from '../screens/workspaceScreens';
export {MoreScreen as More} from '../tabs/MoreScreen';
