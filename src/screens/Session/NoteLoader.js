import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useNote } from '../../hooks/useNote';
import { NoteUnavailable } from './NoteUnavailable';

/** Renders `children(note)` once the route's note is on the phone. A refused note opens Conflict. */
export function NoteLoader({ title, children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { noteId } = useRoute().params;
  const { note, ...loadState } = useNote(noteId);
  const isRefused = Boolean(note?.refusal);

  useEffect(() => {
    if (isRefused && isFocused) {
      navigation.replace('Conflict', { noteId });
    }
  }, [isRefused, isFocused, navigation, noteId]);

  return note && !isRefused ? children(note) : <NoteUnavailable title={title} {...loadState} />;
}
