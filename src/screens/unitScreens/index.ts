export {UnitFormScreen as UnitForm} from './UnitFormScreen';
export {UnitListScreen as UnitList} from './UnitListScreen';
export {UnitScreen as Unit} from './UnitScreen';
