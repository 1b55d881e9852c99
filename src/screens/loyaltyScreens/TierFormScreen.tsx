import {POINTS_RATE_DECIMALS, routes} from '@hallkeep/contract';
import type {Tier} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {NumberField, TextField} from '../../components/fields';
import {formatRateLabel} from '../../components/loyalty/TierCard';
import {FormPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useSave} from '../../store/queries';

export function TierFormScreen({route}: ScreenProps<{tier: Tier} | undefined>) {
  const tier = route.params?.tier;
  const {currency} = useWorkspace();
  const saveTier = useSave(routes.createTier, routes.updateTier, tier);
  return (
    <FormPage
      title={tier ? 'Edit tier' : 'New tier'}
      schema={routes.createTier.body}
      initial={tier ?? {pointsPerUnit: 1, anniversaryPoints: 0}}
      onSubmit={saveTier}
      done="Tier saved">
      <Card>
        <TextField
          name="name"
          label="Name"
          kind="name"
          placeholder="Silver"
          autoFocus={!tier}
        />
        <NumberField
          name="minPoints"
          label="Minimum points"
          hint="Use 0 for the tier that everyone starts in. A change applies to all customers at once."
        />
      </Card>
      <Card>
        <NumberField
          name="pointsPerUnit"
          label={formatRateLabel(currency)}
          hint="Earned on what is paid, and rounded down."
          places={POINTS_RATE_DECIMALS}
        />
        <NumberField
          name="anniversaryPoints"
          label="Anniversary points"
          hint="Given each year on the day that the customer joined."
        />
      </Card>
    </FormPage>
  );
}
