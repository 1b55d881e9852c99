import {memo} from 'react';
import type {ComponentType} from 'react';
import {isSameData} from '../../utils/data/isSameData';

export type CardOf<Item> = ComponentType<{item: Item}>;

interface Props<Item> {
  Card: CardOf<Item>;
  item: Item;
}

function Row<Item>({Card, item}: Props<Item>) {
  return <Card item={item} />;
}

/** Re-renders `Card` only when the content of `item` changes. */
export const ListRow = memo(
  Row,
  (previous, next) =>
    previous.Card === next.Card && isSameData(previous.item, next.item),
) as typeof Row;
