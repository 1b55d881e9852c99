export {GateScreen as Gate} from '../../tabs/GateScreen';
export {VisitorFormScreen as VisitorForm} from './VisitorFormScreen';
export {VisitorListScreen as VisitorList} from './VisitorListScreen';
export {VisitorScreen as Visitor} from './VisitorScreen';
