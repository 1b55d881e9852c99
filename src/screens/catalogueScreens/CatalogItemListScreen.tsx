import {routes} from '@hallkeep/contract';
import {CatalogItemCard} from '../../components/catalogue/CatalogItemCard';
import {useImportAction} from '../../components/imports/useImportAction';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function CatalogItemListScreen({
  route,
}: ScreenProps<{lowStock: true} | undefined>) {
  const stack = useStack();
  const importAction = useImportAction('catalog-items');
  const {can} = useWorkspace();
  return (
    <ListPage
      title="Catalogue"
      route={routes.listCatalogItems}
      searchHint="Item name"
      filters={[
        {label: 'All'},
        {label: 'Low stock', query: {lowStock: true}},
        {label: 'Products', query: {type: 'product'}},
        {label: 'Services', query: {type: 'service'}},
        {label: 'Drafts', query: {status: 'draft'}},
        {label: 'Archived', query: {status: 'archived'}},
      ]}
      startOn={route.params}
      Card={CatalogItemCard}
      add={
        can('catalogue:full') && {
          label: 'Add an item',
          onPress: () => stack.navigate('CatalogItemForm'),
        }
      }
      empty={{
        icon: 'package-variant-closed',
        title: 'No items yet',
        message: 'Add the products and services that you sell.',
        secondaryAction: importAction,
      }}
    />
  );
}
