import {routes} from '@hallkeep/contract';
import type {Voucher} from '@hallkeep/contract';
import {Card, Notice} from '../../components/common';
import {
  DateField,
  MoneyField,
  NumberField,
  TextField,
} from '../../components/fields';
import {FormPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useSave} from '../../store/queries';

export function VoucherFormScreen({
  route,
}: ScreenProps<{voucher: Voucher} | undefined>) {
  const voucher = route.params?.voucher;
  const saveVoucher = useSave(
    routes.createVoucher,
    routes.updateVoucher,
    voucher,
  );
  return (
    <FormPage
      title={voucher ? 'Edit voucher' : 'New voucher'}
      schema={routes.createVoucher.body}
      initial={voucher}
      onSubmit={saveVoucher}
      done="Voucher saved">
      {!!voucher?.issuedCount && (
        <Notice message="A new value or last day also applies to the unused vouchers that customers hold." />
      )}
      <Card>
        <TextField
          name="code"
          label="Code"
          kind="code"
          placeholder="WELCOME5"
          autoFocus={!voucher}
        />
        <MoneyField name="valueMinor" label="Value" />
        <DateField
          name="expiresAt"
          label="Last day"
          hint="Good through the end of this day."
        />
      </Card>
      <Card>
        <NumberField
          name="quantity"
          label="Quantity"
          hint="How many can be issued in all."
        />
        <NumberField
          name="pointsPrice"
          label="Price in points"
          hint="Leave empty for a voucher that you give away."
        />
      </Card>
    </FormPage>
  );
}
