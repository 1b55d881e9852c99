import {useContext} from 'react';
import {View} from 'react-native';
import {inWords} from '@hallkeep/contract';
import {Avatar, MenuRow, Section, Text} from '../components/common';
import {LeaveWorkspaceButton} from '../components/LeaveWorkspaceButton';
import {ScrollPage} from '../components/pages';
import {menu} from '../constants/menu';
import {useOpen} from '../navigator/navigation';
import {WorkspaceContext} from '../providers/workspaceContext';
import {useAppDispatch, useUser} from '../store/hooks';
import {signOut} from '../store/signOut';
import {useTask} from '../utils/feedback/useTask';

export function MoreScreen() {
  const open = useOpen();
  const dispatch = useAppDispatch();
  const {run} = useTask();
  const {displayName, email = ''} = useUser() ?? {};
  const workspace = useContext(WorkspaceContext);
  const sections = Object.entries(menu)
    .map(([title, rows]) => ({
      title,
      rows: rows.filter(
        ({access}) =>
          access === 'signedIn' ||
          (workspace && (access === 'anyRole' || workspace.can(access))),
      ),
    }))
    .filter(({rows}) => rows.length > 0);
  const details = [
    displayName && email,
    workspace && `${inWords(workspace.role)} at ${workspace.name}`,
  ];

  return (
    <ScrollPage white title="More">
      <View className="items-center gap-1">
        <Avatar large name={displayName ?? email} />
        <Text size={20} weight="bold" className="mt-2 max-w-full text-center">
          {displayName ?? email}
        </Text>
        <Text size={14} tone="muted" className="max-w-full text-center">
          {details.filter(Boolean).join('\n')}
        </Text>
      </View>
      {sections.map(({title, rows}) => (
        <Section key={title} title={title}>
          {rows.map(row => (
            <MenuRow key={row.label} {...row} onPress={() => open(row.to)} />
          ))}
        </Section>
      ))}
      <MenuRow
        icon="logout"
        tone="red"
        label="Sign out"
        onPress={() => run(() => dispatch(signOut()))}
      />
      {workspace && <LeaveWorkspaceButton />}
    </ScrollPage>
  );
}
