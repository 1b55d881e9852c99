export {ReportListScreen as ReportList} from './ReportListScreen';
export {ReportScreen as Report} from './ReportScreen';
