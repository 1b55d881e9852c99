import {useState} from 'react';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';
import {DiscardSheet} from './DiscardSheet';

/** While `isDirty`, asks for confirmation before the screen is removed. */
export function DiscardGuard({isDirty}: {isDirty: boolean}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isDirty, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <DiscardSheet
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    )
  );
}
