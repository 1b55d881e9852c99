import {useState} from 'react';
import {field, routes} from '@hallkeep/contract';
import type {Person, Voucher} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {Notice} from '../common';
import {RecordField} from '../fields';
import type {RecordSource} from '../fields';
import {FormSheet} from '../pages';
import {activeCustomerSource} from './loyaltySources';
import {formatPointsPrice} from './VoucherCard';

const schema = routes.issueVoucher.body.shape({voucherId: field.id});

interface Props {
  /** The sheet asks for whichever of `voucher` and `person` is missing. */
  voucher?: Voucher;
  person?: Person;
  onClose(): void;
}

export function IssueVoucherSheet({voucher, person, onClose}: Props) {
  const {money} = useWorkspace();
  const issueVoucher = useWrite(routes.issueVoucher);
  const [selectedVoucher, setSelectedVoucher] = useState(voucher);
  const voucherSource: RecordSource<typeof routes.listVouchers> = {
    route: routes.listVouchers,
    input: {query: {status: 'available'}},
    describe: item => ({
      title: item.code,
      detail: `${money(item.valueMinor)} off · ${formatPointsPrice(item)}`,
    }),
  };
  return (
    <FormSheet
      title="Issue voucher"
      subtitle={voucher?.code ?? person?.name}
      schema={schema}
      initial={{voucherId: voucher?.id, personId: person?.id}}
      onSubmit={({voucherId, personId}) =>
        issueVoucher({id: voucherId, body: {personId}})
      }
      done="Voucher issued"
      onClose={onClose}>
      {!voucher && (
        <RecordField
          name="voucherId"
          label="Voucher"
          source={voucherSource}
          onPick={setSelectedVoucher}
        />
      )}
      {!person && (
        <RecordField
          name="personId"
          label="Customer"
          source={activeCustomerSource}
        />
      )}
      {!!selectedVoucher?.pointsPrice && (
        <Notice
          message={`This spends ${formatPointsPrice(selectedVoucher)} of the customer’s balance.`}
        />
      )}
    </FormSheet>
  );
}
