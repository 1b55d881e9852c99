import {View} from 'react-native';
import {MAX_ORDER_NOTE_LENGTH, countOf} from '@hallkeep/contract';
import type {PaymentMethod} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {Input, Sheet, SheetContent, Text} from '../common';
import {FieldFrame} from '../fields';
import {FieldBox} from '../fields/FieldBox';
import {OrderTotalsSection} from '../orders/OrderTotalsSection';
import {PaymentButtons} from '../orders/PaymentButtons';
import {CustomerPicker} from './CustomerPicker';
import {QuantityStepper} from './QuantityStepper';
import {useCart} from './useCart';
import {VoucherPicker} from './VoucherPicker';

interface Props {
  onPay(method: PaymentMethod): Promise<unknown>;
  onPayLater(): Promise<unknown>;
  onClose(): void;
}

export function CheckoutSheet({onClose, ...payment}: Props) {
  const {money} = useWorkspace();
  const {lines, itemCount, totals, customer, note, setNote, getStepperProps} =
    useCart();
  return (
    <Sheet
      title={`Take ${money(totals.totalMinor)}`}
      subtitle={countOf(itemCount, 'item')}
      onClose={onClose}>
      <SheetContent>
        <CustomerPicker />
        {customer && <VoucherPicker personId={customer.id} />}
        {lines.map(({item, qty}) => (
          <View key={item.id} className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text weight="semibold">{item.name}</Text>
              <Text size={14} tone="muted">
                {money(item.priceMinor * qty)}
              </Text>
            </View>
            <QuantityStepper {...getStepperProps(item)} />
          </View>
        ))}
        <OrderTotalsSection totals={totals} />
        <FieldFrame label="Note">
          <FieldBox>
            <Input
              aria-label="Note"
              placeholder="The customer can read it"
              maxLength={MAX_ORDER_NOTE_LENGTH}
              value={note}
              onChangeText={setNote}
            />
          </FieldBox>
        </FieldFrame>
      </SheetContent>
      <PaymentButtons {...payment} />
    </Sheet>
  );
}
