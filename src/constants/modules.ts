import type {Module} from '@hallkeep/contract';
import type {IconName} from '../components/common';

export const moduleIcons: Record<Module, IconName> = {
  business: 'storefront',
  property: 'office-building',
  org: 'account-group',
};

export const modulePurposes: Record<Module, string> = {
  business: 'Catalogue, orders, vouchers and loyalty.',
  property: 'Units, billing, visitors, incidents and facilities.',
  org: 'Members, fees, activities, votes and minutes.',
};
