import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Dialog } from '../components/Dialog';
import { CrisisContext, useOpenCrisisSheet } from './CrisisContext';

const DialogContext = createContext(null);

/** Draws dialogs in the view tree, because a `Modal` would show above the lock screen. */
export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const openCrisisSheet = useOpenCrisisSheet();

  const showDialog = useCallback(content => {
    Keyboard.dismiss();
    return new Promise(resolve => setDialog({ content, resolve }));
  }, []);

  function closeDialog(value) {
    setDialog(null);
    dialog.resolve(value);
  }

  return (
    <DialogContext value={showDialog}>
      <View style={styles.content} aria-hidden={dialog !== null} collapsable={false}>
        <CrisisContext value={dialog ? null : openCrisisSheet}>{children}</CrisisContext>
      </View>
      {dialog && <Dialog {...dialog.content} onClose={closeDialog} />}
    </DialogContext>
  );
}

/** Returns `showDialog(content)`, which resolves to the chosen action's value, or null on cancel. */
export function useShowDialog() {
  return useContext(DialogContext);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
