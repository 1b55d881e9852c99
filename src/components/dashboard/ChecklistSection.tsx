import {View} from 'react-native';
import type {Dashboard} from '@hallkeep/contract';
import {getStepLinks} from '../../constants/dashboard/checklist';
import {useOpen} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Button, Card, Icon, ProgressBar, Text, Touchable} from '../common';
import {useImportAction} from '../imports/useImportAction';

export function ChecklistSection({checklist}: Pick<Dashboard, 'checklist'>) {
  const open = useOpen();
  const importAction = useImportAction();
  const {module, can} = useWorkspace();
  const steps = getStepLinks(module);
  const doneCount = checklist.filter(({done}) => done).length;
  if (doneCount === checklist.length || !can('settings:read')) {
    return null;
  }
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center justify-between">
        <Text role="heading" size={18} weight="bold">
          Get started
        </Text>
        <Text size={14} tone="muted">
          {doneCount} of {checklist.length} done
        </Text>
      </View>
      <ProgressBar label="Steps done" fraction={doneCount / checklist.length} />
      <View>
        {checklist.map(({step, done}) => (
          <Touchable
            key={step}
            aria-label={`${steps[step].label}, ${done ? 'done' : 'to do'}`}
            onPress={() => open((!done && steps[step].form) || steps[step].to)}
            className="min-h-11 flex-row items-center gap-3">
            <Icon
              name={done ? 'check-circle' : 'circle-outline'}
              tone={done ? 'green' : 'purple'}
            />
            <Text
              weight="semibold"
              tone={done ? 'muted' : 'ink'}
              className="flex-1">
              {steps[step].label}
            </Text>
            <Icon name="chevron-right" tone="muted" />
          </Touchable>
        ))}
      </View>
      {importAction && <Button {...importAction} />}
    </Card>
  );
}
