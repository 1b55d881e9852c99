export {CatalogItemFormScreen as CatalogItemForm} from './CatalogItemFormScreen';
export {CatalogItemListScreen as CatalogItemList} from './CatalogItemListScreen';
export {CatalogItemScreen as CatalogItem} from './CatalogItemScreen';
export {PromotionFormScreen as PromotionForm} from './PromotionFormScreen';
export {PromotionListScreen as PromotionList} from './PromotionListScreen';
export {PromotionScreen as Promotion} from './PromotionScreen';
export {StockHistoryScreen as StockHistory} from './StockHistoryScreen';
