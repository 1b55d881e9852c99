import {countOf, formatNumber} from '@hallkeep/contract';
import type {Tile} from './Tile';

export const salesTiles: Tile[] = [
  {
    label: 'New sale',
    icon: 'cash-register',
    colour: 'green',
    permission: 'orders:work',
    to: ['CounterSale'],
    caption: () => 'At the counter',
  },
  {
    label: 'Orders',
    icon: 'cart',
    colour: 'blue',
    permission: 'orders:read',
    to: ['OrderList'],
    caption: ({openOrders = 0}) => `${formatNumber(openOrders)} open`,
  },
  {
    label: 'Catalogue',
    icon: 'package-variant-closed',
    colour: 'orange',
    permission: 'catalogue:read',
    to: ['CatalogItemList'],
    caption: ({activeItems = 0, lowStockItems}) =>
      lowStockItems
        ? `${formatNumber(lowStockItems)} low on stock`
        : countOf(activeItems, 'item'),
  },
  {
    label: 'Promotions',
    icon: 'sale',
    colour: 'red',
    permission: 'catalogue:read',
    to: ['PromotionList'],
    caption: ({runningPromotions = 0}) =>
      `${formatNumber(runningPromotions)} running`,
  },
];

export const loyaltyTiles: Tile[] = [
  {
    label: 'Tiers',
    icon: 'crown',
    colour: 'yellow',
    permission: 'catalogue:read',
    to: ['TierList'],
    caption: ({tiers}) => (tiers ? countOf(tiers, 'tier') : 'Set up points'),
  },
  {
    label: 'Vouchers',
    icon: 'ticket-percent',
    colour: 'red',
    permission: 'catalogue:read',
    to: ['VoucherList'],
    caption: ({availableVouchers = 0}) =>
      `${formatNumber(availableVouchers)} available`,
  },
  {
    label: 'Badges',
    icon: 'medal',
    colour: 'blue',
    permission: 'catalogue:read',
    to: ['BadgeList'],
    caption: ({badges = 0}) => countOf(badges, 'badge'),
  },
];
