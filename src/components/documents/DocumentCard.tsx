import type {DocumentSummary} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {DocumentProgressCard} from './DocumentProgressCard';

export function DocumentCard({item}: {item: DocumentSummary}) {
  const stack = useStack();
  return (
    <DocumentProgressCard
      document={item}
      onPress={() => stack.navigate('Document', {id: item.id})}
    />
  );
}
