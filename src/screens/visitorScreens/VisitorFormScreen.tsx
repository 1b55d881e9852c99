import {routes} from '@hallkeep/contract';
import type {Visitor} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {RecordField, TextField} from '../../components/fields';
import type {RecordSource} from '../../components/fields';
import {FormPage} from '../../components/pages';
import {ArrivalFields} from '../../components/visitors/ArrivalFields';
import type {UnitReference} from '../../components/units/UnitReference';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useSave} from '../../store/queries';

// A guard may read unit labels, but not units.
const unitLabelSource: RecordSource<typeof routes.listUnitLabels> = {
  route: routes.listUnitLabels,
  describe: ({label}) => ({title: label}),
};

export function VisitorFormScreen({
  route,
}: ScreenProps<{visitor?: Visitor; unit?: UnitReference} | undefined>) {
  const {visitor, unit} = route.params ?? {};
  const stack = useStack();
  const {role, today} = useWorkspace();
  const save = useSave(routes.createVisitor, routes.updateVisitor, visitor);
  const defaults = {
    unitId: unit?.id,
    expectedDate: today,
    walkIn: role === 'guard',
  };
  return (
    <FormPage
      title={visitor ? 'Edit visitor' : 'New visitor'}
      schema={routes.createVisitor.body}
      initial={visitor ?? defaults}
      onSubmit={body =>
        save(body.walkIn && !visitor ? {...body, expectedDate: today} : body)
      }
      // A pre-registration continues to its pass code.
      onSaved={({id, walkIn}) =>
        visitor || walkIn ? stack.goBack() : stack.replace('Visitor', {id})
      }
      done="Visitor saved">
      <Card>
        <TextField name="name" label="Name" kind="name" autoFocus={!visitor} />
        <RecordField
          name="unitId"
          label="Unit"
          source={unitLabelSource}
          initialTitle={visitor?.unitLabel ?? unit?.label}
        />
        <TextField
          name="plate"
          label="Vehicle plate"
          kind="code"
          hint="Leave empty if they come on foot."
        />
      </Card>
      {(!visitor || visitor.status === 'expected') && (
        <ArrivalFields isNew={!visitor} />
      )}
    </FormPage>
  );
}
