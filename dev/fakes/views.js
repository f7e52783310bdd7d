import { Children, cloneElement } from 'react';
import { View } from 'react-native';

export function FakePdfView({ style }) {
  return <View accessible aria-label="PDF document" style={style} />;
}

export function FakeSkeletonView({ backgroundColor, children }) {
  return Children.map(children, child =>
    cloneElement(child, { style: [child.props.style, { backgroundColor }] }),
  );
}
