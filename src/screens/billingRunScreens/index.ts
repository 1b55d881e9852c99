export {BillingRunListScreen as BillingRunList} from './BillingRunListScreen';
export {BillingRunScreen as BillingRun} from './BillingRunScreen';
export {FeeRunFormScreen as FeeRunForm} from './FeeRunFormScreen';
export {LateChargeFormScreen as LateChargeForm} from './LateChargeFormScreen';
export {UnitRunFormScreen as UnitRunForm} from './UnitRunFormScreen';
