import {useEffect} from 'react';
import type {ComponentType} from 'react';
import {StatusBar} from 'react-native';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {RosterSubscription} from '../components/visitors/RosterSubscription';
import {useDevice} from '../providers/deviceContext';
import {WorkspaceProvider} from '../providers/WorkspaceProvider';
import * as accountManagementScreens from '../screens/accountScreens';
import {Code, SignIn} from '../screens/authScreens';
import {useAppSelector, useUser} from '../store/hooks';
import {HomeTabs} from './HomeTabs';
import * as screens from './screens';

const signedOutScreens = {SignIn, Code};

const workspaceScreens = {Home: HomeTabs, ...screens};

const {WorkspacePicker, CreateWorkspace, JoinWorkspace, More, Profile} =
  screens;
const accountScreens = {
  WorkspacePicker,
  CreateWorkspace,
  JoinWorkspace,
  More,
  Profile,
  ...accountManagementScreens,
};

type ParamsOf<Screens> = {
  [Name in keyof Screens]: Screens[Name] extends () => unknown
    ? undefined
    : Screens[Name] extends (props: {route: {params: infer Params}}) => unknown
      ? Params
      : never;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ParamsOf<
      typeof signedOutScreens & typeof workspaceScreens
    > {}
  }
}

const Stack = createNativeStackNavigator();

/** One headerless stack, which opens on the first of its screens. */
function ScreenStack({of}: {of: Record<string, unknown>}) {
  return (
    <NavigationContainer documentTitle={{enabled: false}}>
      <StatusBar barStyle="dark-content" />
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {Object.entries(of).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const {crashReports} = useDevice();
  const userId = useUser()?.id;
  const workspace = useAppSelector(({session}) => session.workspace);
  useEffect(() => {
    crashReports.setUser(userId ?? null);
  }, [crashReports, userId]);

  if (!userId) {
    return <ScreenStack key="signed out" of={signedOutScreens} />;
  }
  if (!workspace) {
    return <ScreenStack key="account" of={accountScreens} />;
  }
  return (
    <WorkspaceProvider
      key={workspace.id + workspace.role}
      workspace={workspace}>
      <RosterSubscription />
      <ScreenStack of={workspaceScreens} />
    </WorkspaceProvider>
  );
}
