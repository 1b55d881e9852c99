import type {Reading} from '../../store/queries';
import {useSearch} from '../pages/useSearch';
import {ChoiceSheet} from './ChoiceSheet';
import type {Choice} from './ChoiceSheet';

interface Props {
  title: string;
  choices: Partial<Reading<Choice[]>>;
  onPick(id: string): void;
  onClose(): void;
}

/** Picks from a list that is searched on the device. */
export function LocalChoiceSheet({choices, ...sheet}: Props) {
  const {q = '', ...search} = useSearch();
  const matches = choices.data?.filter(({title, detail}) =>
    `${title} ${detail ?? ''}`.toLowerCase().includes(q.toLowerCase()),
  );
  return (
    <ChoiceSheet
      {...sheet}
      search={search}
      listing={{refresh: async () => {}, ...choices, data: matches}}
    />
  );
}
