import {dayIn, routes} from '@hallkeep/contract';
import type {Promotion} from '@hallkeep/contract';
import {DiscountFields} from '../../components/catalogue/DiscountFields';
import {Card} from '../../components/common';
import {DateField, TextField} from '../../components/fields';
import {FormPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useSave} from '../../store/queries';

const convertBoundsToDays = (promotion: Promotion, zone: string) => ({
  ...promotion,
  startsAt: dayIn(promotion.startsAt, zone),
  endsAt: dayIn(promotion.endsAt, zone),
});

export function PromotionFormScreen({
  route,
}: ScreenProps<{promotion: Promotion} | undefined>) {
  const {zone, today} = useWorkspace();
  const saved = route.params?.promotion;
  const promotion = saved && convertBoundsToDays(saved, zone);
  const savePromotion = useSave(
    routes.createPromotion,
    routes.updatePromotion,
    promotion,
  );
  return (
    <FormPage
      title={promotion ? 'Edit promotion' : 'New promotion'}
      schema={routes.createPromotion.body}
      initial={promotion ?? {kind: 'percent', startsAt: today}}
      onSubmit={savePromotion}
      done="Promotion saved">
      <Card>
        <TextField name="name" label="Name" autoFocus={!promotion} />
        <DiscountFields />
      </Card>
      <Card>
        <DateField name="startsAt" label="First day" />
        <DateField name="endsAt" label="Last day" />
      </Card>
    </FormPage>
  );
}
