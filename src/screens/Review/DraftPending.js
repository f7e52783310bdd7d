import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileClock from 'lucide-react-native/icons/file-clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Trash from 'lucide-react-native/icons/trash';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StorageFailureBanner } from '../../components/StorageFailureBanner';
import { isRiskScreenComplete } from '../../utils/risk';
import { returnToToday } from '../Session/sessionNavigation';
import { useDiscardNote } from '../Session/useDiscardNote';
import { describeTranscript } from '../Transcript/describeTranscript';

const CONTENT_BY_STATUS = {
  drafting: {
    icon: Sparkles,
    tone: 'primary',
    title: 'Drafting the summary',
    message: 'This can take up to a minute. Nothing enters the record until you approve it.',
  },
  offline: {
    icon: CloudOff,
    tone: 'warning',
    title: 'Drafting needs a connection',
    message:
      'Your transcript and risk screen are saved. Drafting starts here when you’re back online, or you can come back to it from Today.',
  },
  failed: {
    icon: FileClock,
    tone: 'warning',
    title: 'The draft didn’t come back',
    message:
      'Your transcript and risk screen are saved. Try again now, or come back to it from Today.',
  },
  riskIncomplete: {
    icon: ClipboardList,
    tone: 'primary',
    title: 'The risk screen comes first',
    message: 'Finish the risk screen, and the summary follows.',
  },
};

function getStatus(note, { isDrafting, isOnline, errorCode, manualReason }) {
  if (!isRiskScreenComplete(note.riskScreen)) {
    return 'riskIncomplete';
  }
  if (isDrafting || manualReason) {
    return 'drafting';
  }
  if (!isOnline) {
    return 'offline';
  }
  return errorCode ? 'failed' : 'drafting';
}

/** The review screen while there is no draft to show. */
export function DraftPending({ header, note, draft }) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardNote(note);
  const status = getStatus(note, draft);
  const isStuck = status === 'failed' || status === 'offline';
  const openRoute = name => navigation.navigate(name, { noteId: note.id });

  const finishLater = () => returnToToday(navigation);
  const mainAction = {
    // Approve replaces this button without warning, so it must not invite a tap.
    drafting: { label: 'Drafting', variant: 'tonal', isLoading: true },
    offline: { label: 'Finish later', icon: Clock, variant: 'tonal', onPress: finishLater },
    failed: {
      label: 'Retry',
      icon: RefreshCw,
      onPress: () => draft.requestDraft({ isRegeneration: false }),
    },
    riskIncomplete: { label: 'Open the risk screen', onPress: () => openRoute('Risk') },
  }[status];

  return (
    <Screen header={header} footer={<Button {...mainAction} />}>
      <StorageFailureBanner />
      <EmptyState {...CONTENT_BY_STATUS[status]} />
      <ListCard>
        <ListRow
          icon={TextAlignStart}
          title="Read the transcript"
          subtitle={describeTranscript(draft.lines)}
          onPress={() => openRoute('Transcript')}
        />
        {isStuck && (
          <ListRow
            icon={PenLine}
            title="Write it yourself"
            subtitle="The same five sections"
            onPress={draft.startManualEditing}
          />
        )}
        {isStuck && (
          <ListRow icon={Trash} tone="neutral" title="Discard this note" onPress={confirmDiscard} />
        )}
        {status === 'drafting' && (
          <ListRow
            icon={Clock}
            title="Finish later"
            subtitle="The note will wait on Today"
            accessibilityLabel="Finish later"
            onPress={finishLater}
          />
        )}
      </ListCard>
    </Screen>
  );
}
