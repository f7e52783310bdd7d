import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';

import { isConnectionError } from '../../api/client';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { returnToToday } from './sessionNavigation';

const CLOSED_CONTENT = {
  approved: {
    icon: BadgeCheck,
    tone: 'success',
    title: 'This summary is approved',
    message: 'You can read it, or add an addendum, in the client’s file.',
  },
  discarded: {
    icon: Trash,
    tone: 'neutral',
    title: 'This note was discarded',
    message: 'You can start the session again from Today.',
  },
};

const OFFLINE_CONTENT = {
  icon: CloudOff,
  title: 'This note needs a connection',
  message: 'It’s safe on the server, but it hasn’t been loaded on this phone yet.',
};

const FAILED_CONTENT = {
  title: 'This note didn’t load',
  message: 'Nothing has changed. Try again in a moment.',
};

/** The screen for a note that is loading, failed to load, or is closed. Takes the result of `useNote`. */
export function NoteUnavailable({ title, closedState, error, reload }) {
  const navigation = useNavigation();
  const header = <Header title={title} onBack={navigation.goBack} />;

  if (closedState) {
    return (
      <Screen
        header={header}
        footer={<Button label="Back to Today" onPress={() => returnToToday(navigation)} />}
      >
        <EmptyState {...CLOSED_CONTENT[closedState]} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {error ? (
        <ErrorState
          {...(isConnectionError(error) ? OFFLINE_CONTENT : FAILED_CONTENT)}
          onRetry={() => reload()}
        />
      ) : (
        <Skeleton hasHero rowCount={3} />
      )}
    </Screen>
  );
}
