import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsLocked } from '../../store/lock/lockSlice';
import { Concealable } from './Concealable';
import { LockScreen } from './LockScreen';

/** Keeps `children` mounted while locked, so unlocking returns to the same screen and edits. */
export function LockGate({ children }) {
  const isLocked = useSelector(selectIsLocked);
  return (
    <>
      <Concealable isConcealed={isLocked}>{children}</Concealable>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}
