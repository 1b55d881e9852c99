import {useState} from 'react';
import {View} from 'react-native';
import {routes} from '@hallkeep/contract';
import {IconButton, SearchBox} from '../../components/common';
import type {EmptyStateProps} from '../../components/common';
import {CheckoutButton} from '../../components/counter/CheckoutButton';
import {SaleItemCard} from '../../components/counter/SaleItemCard';
import {CartContext, useCartState} from '../../components/counter/useCart';
import {Page, PagedList, noMatches, useSearch} from '../../components/pages';
import {DiscardGuard} from '../../components/pages/DiscardGuard';
import {DiscardSheet} from '../../components/pages/DiscardSheet';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useList} from '../../store/queries';

export function CounterSaleScreen() {
  const stack = useStack();
  const {can} = useWorkspace();
  const cart = useCartState();
  const {q, ...search} = useSearch();
  const listing = useList(routes.listCatalogItems, {
    query: {status: 'active', q},
  });
  const [isClearing, setClearing] = useState(false);
  const hasItems = cart.itemCount > 0;

  const noItems: EmptyStateProps = {
    icon: 'package-variant-closed',
    title: 'Nothing on sale yet',
    message: 'Active items of the catalogue appear here.',
    action: can('catalogue:full') && {
      label: 'Add an item',
      onPress: () => stack.navigate('CatalogItemForm'),
    },
  };
  const clearButton = (
    <IconButton
      icon="cart-remove"
      label="Clear the sale"
      onPress={() => setClearing(true)}
    />
  );

  return (
    <CartContext value={cart}>
      <Page
        title="New sale"
        actions={hasItems && clearButton}
        reading={listing}
        footer={hasItems && <CheckoutButton />}>
        <View className="flex-row px-4 pb-1.5">
          <SearchBox hint="Item name" {...search} />
        </View>
        <PagedList
          key={q}
          listing={listing}
          Card={SaleItemCard}
          empty={q ? noMatches : noItems}
        />
      </Page>
      {isClearing && (
        <DiscardSheet
          onConfirm={cart.clearCart}
          onClose={() => setClearing(false)}
        />
      )}
      <DiscardGuard isDirty={hasItems} />
    </CartContext>
  );
}
