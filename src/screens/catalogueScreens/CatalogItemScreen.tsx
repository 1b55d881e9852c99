import {routes} from '@hallkeep/contract';
import {CatalogItemRow} from '../../components/catalogue/CatalogItemCard';
import {RestockButton} from '../../components/catalogue/RestockButton';
import {StockMovementCard} from '../../components/catalogue/StockMovementCard';
import {ArchiveButton} from '../../components/common';
import {ListSection, RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

export function CatalogItemScreen({route}: ScreenProps<{id: string}>) {
  const stack = useStack();
  const canEdit = useWorkspace().can('catalogue:full');
  const updateItem = useWrite(routes.updateCatalogItem);
  const reading = useRead(routes.getCatalogItem, route.params);
  return (
    <RecordPage
      title="Item"
      reading={reading}
      sections={
        reading.data?.stock !== null && (
          <ListSection
            title="Stock history"
            route={routes.listStockMovements}
            input={{id: route.params.id, query: {limit: 5}}}
            Card={StockMovementCard}
            empty="The stock has not changed yet."
            onSeeAll={() => stack.navigate('StockHistory', route.params)}
          />
        )
      }
      renderEnd={item =>
        canEdit && (
          <ArchiveButton
            record={{...item, archived: item.status === 'archived'}}
            update={({id, body: {version, archived}}) =>
              updateItem({
                id,
                body: {version, status: archived ? 'archived' : 'active'},
              })
            }
            effect="It can no longer be ordered. Past orders stay as they are."
          />
        )
      }
      onEdit={canEdit && (item => stack.navigate('CatalogItemForm', {item}))}>
      {item => (
        <>
          <CatalogItemRow item={item} />
          {canEdit && item.stock !== null && <RestockButton item={item} />}
        </>
      )}
    </RecordPage>
  );
}
