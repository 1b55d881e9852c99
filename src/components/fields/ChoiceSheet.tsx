import {createContext, useContext} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Listing} from '../../store/queries';
import {SearchBox, Sheet, Text, Touchable} from '../common';
import {PagedList} from '../pages/PagedList';
import {noMatches} from '../pages/useSearch';

export interface Choice {
  id: string;
  title: string;
  detail?: string | null;
}

const PickContext = createContext((_: string) => {});

function ChoiceCard({item}: {item: Choice}) {
  const pick = useContext(PickContext);
  return (
    <Touchable
      onPress={() => pick(item.id)}
      className="min-h-12 justify-center rounded-card bg-lavender-10 px-4 py-2">
      <Text weight="semibold">{item.title}</Text>
      {!!item.detail && (
        <Text size={14} tone="muted" numberOfLines={2}>
          {item.detail}
        </Text>
      )}
    </Touchable>
  );
}

interface Props {
  title: string;
  search: {value: string; onChange(text: string): void};
  listing: Listing<Choice>;
  /** A button beside the search box. */
  action?: ReactNode;
  onPick(id: string): void;
  onClose(): void;
}

export const nothingYet = {
  icon: 'tray-remove',
  title: 'Nothing to choose from',
  message: 'None have been added yet.',
} as const;

export function ChoiceSheet({
  title,
  search,
  listing,
  action,
  onPick,
  onClose,
}: Props) {
  const pick = (id: string) => {
    onClose();
    onPick(id);
  };
  return (
    <Sheet tall title={title} onClose={onClose}>
      <View className="flex-row gap-2 px-4 py-2">
        <SearchBox hint="Search" {...search} />
        {action}
      </View>
      <PickContext value={pick}>
        <PagedList
          listing={listing}
          Card={ChoiceCard}
          empty={search.value ? noMatches : nothingYet}
        />
      </PickContext>
    </Sheet>
  );
}
