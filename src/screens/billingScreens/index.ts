export {DefaulterListScreen as DefaulterList} from './DefaulterListScreen';
export {InvoiceFormScreen as InvoiceForm} from './InvoiceFormScreen';
export {InvoiceListScreen as InvoiceList} from './InvoiceListScreen';
export {InvoiceScreen as Invoice} from './InvoiceScreen';
export {PaymentListScreen as PaymentList} from './PaymentListScreen';
export {PaymentScreen as Payment} from './PaymentScreen';
export {StatementScreen as Statement} from './StatementScreen';
