export {IncidentFormScreen as IncidentForm} from './IncidentFormScreen';
export {IncidentListScreen as IncidentList} from './IncidentListScreen';
export {IncidentScreen as Incident} from './IncidentScreen';
