export {CommitteeScreen as Committee} from './CommitteeScreen';
export {OfficeTermFormScreen as OfficeTermForm} from './OfficeTermFormScreen';
