const withId = {module: 'business'};
const withoutParams = {module: 'business', params: {}};

export const Badge = withId;
export const BadgeList = withoutParams;
export const CatalogItem = withId;
export const CatalogItemList = withoutParams;
export const CounterSale = withoutParams;
export const Order = withId;
export const OrderList = withoutParams;
export const Promotion = withId;
export const PromotionList = withoutParams;
export const SalesList = {module: 'business', params: {from: '2025-05-12'}};
export const Tier = withId;
export const TierList = withoutParams;
export const Voucher = withId;
export const VoucherList = withoutParams;
