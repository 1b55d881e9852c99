import {useState} from 'react';
import {useSettled} from '../../utils/time/useSettled';
import type {EmptyStateProps} from '../common';

export const noMatches: EmptyStateProps = {
  icon: 'magnify',
  title: 'Nothing matches',
  message: 'Try other words or another filter.',
};

/** The text of a search box, and as `q` what to ask the server once typing pauses. */
export function useSearch() {
  const [value, onChange] = useState('');
  return {value, onChange, q: useSettled(value.trim()) || undefined};
}
