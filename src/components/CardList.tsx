import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardListItem } from './CardListItem';

/** A card with a divider between its children, for short lists. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardListItem key={row.key} index={index} itemCount={rows.length}>
          {row}
        </CardListItem>
      ))}
    </View>
  );
}
