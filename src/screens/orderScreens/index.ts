export {CounterSaleScreen as CounterSale} from './CounterSaleScreen';
export {OrderListScreen as OrderList} from './OrderListScreen';
export {OrderScreen as Order} from './OrderScreen';
export {SalesListScreen as SalesList} from './SalesListScreen';
