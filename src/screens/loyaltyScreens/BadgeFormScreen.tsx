import {routes} from '@hallkeep/contract';
import type {Badge} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {ImageField, TextField} from '../../components/fields';
import {FormPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useSave} from '../../store/queries';

export function BadgeFormScreen({
  route,
}: ScreenProps<{badge: Badge} | undefined>) {
  const badge = route.params?.badge;
  const saveBadge = useSave(routes.createBadge, routes.updateBadge, badge);
  return (
    <FormPage
      title={badge ? 'Edit badge' : 'New badge'}
      schema={routes.createBadge.body}
      initial={badge}
      onSubmit={saveBadge}
      done="Badge saved">
      <Card>
        <TextField
          name="name"
          label="Name"
          placeholder="Early bird"
          autoFocus={!badge}
        />
        <ImageField
          name="iconUrl"
          label="Icon"
          hint="Without one, the badge shows a medal."
        />
      </Card>
    </FormPage>
  );
}
