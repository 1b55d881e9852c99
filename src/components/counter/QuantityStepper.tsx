import {useState} from 'react';
import {View} from 'react-native';
import {formatNumber, orderLineBody} from '@hallkeep/contract';
import type {CatalogItem} from '@hallkeep/contract';
import {formatStock} from '../catalogue/CatalogItemCard';
import {IconButton, Text, Touchable} from '../common';
import {NumberField} from '../fields';
import {FormSheet} from '../pages';

export interface QuantityStepperProps {
  item: CatalogItem;
  qty: number;
  canAdd: boolean;
  setQuantity(item: CatalogItem, qty: number): void;
}

export function QuantityStepper({
  item,
  qty,
  canAdd,
  setQuantity,
}: QuantityStepperProps) {
  const [isEditing, setEditing] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-full ${qty > 0 ? 'bg-lavender-30' : 'bg-lavender-10'}`}>
      {qty > 0 && (
        <>
          <IconButton
            icon="minus"
            tone="purple"
            label={`Remove one ${item.name}`}
            onPress={() => setQuantity(item, qty - 1)}
          />
          <Touchable
            aria-label={`Quantity of ${item.name}: ${qty}`}
            onPress={() => setEditing(true)}
            className="h-11 min-w-11 items-center justify-center">
            <Text weight="figures">{formatNumber(qty)}</Text>
          </Touchable>
        </>
      )}
      <IconButton
        icon="plus"
        tone="purple"
        label={`Add one ${item.name}`}
        disabled={!canAdd}
        onPress={() => setQuantity(item, qty + 1)}
      />
      {isEditing && (
        <FormSheet
          title={item.name}
          subtitle={formatStock(item)}
          submitLabel="Set quantity"
          schema={orderLineBody}
          initial={{itemId: item.id, qty}}
          onSubmit={async line => setQuantity(item, line.qty)}
          onClose={() => setEditing(false)}>
          <NumberField autoFocus name="qty" label="Quantity" />
        </FormSheet>
      )}
    </View>
  );
}
