import { Children } from 'react';
import { View } from 'react-native';

import { ListCell } from './ListCell';

/** A card whose children are rows, with a divider between each pair. */
export function ListCard({ children, style }) {
  const rows = Children.toArray(children);
  return (
    <View style={style}>
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}
