import Sparkles from 'lucide-react-native/icons/sparkles';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { selectHasPendingWrites, selectStorageFailure } from '../../store/notes';
import { describeSession } from '../Session/describeSession';
import { NoteLoader } from '../Session/NoteLoader';
import { SessionHeader } from '../Session/SessionHeader';
import { DraftEditor } from './DraftEditor';
import { DraftPending } from './DraftPending';
import { useDraft } from './useDraft';

const TITLE = 'Review summary';

export function ReviewScreen() {
  return <NoteLoader title={TITLE}>{note => <Review note={note} />}</NoteLoader>;
}

function Review({ note }) {
  const draft = useDraft(note);
  const hasPendingWrites = useSelector(state => selectHasPendingWrites(state, note.id));
  const hasWriteFailed = useSelector(state => selectStorageFailure(state) === 'write');

  // The editor is hidden during a request, so that no edit can race the new draft.
  if (note.sections === null || draft.isDrafting) {
    const header = (
      <SessionHeader step="Summary" title={TITLE} subtitle={describeSession(note.appointment)} />
    );
    return <DraftPending header={header} note={note} draft={draft} />;
  }

  const saveStatus = describeSaveStatus({
    hasPendingWrites,
    hasWriteFailed,
    isOnline: draft.isOnline,
  });
  const header = (
    <SessionHeader
      step="Summary"
      title={note.generation ? TITLE : 'Write summary'}
      subtitle={`${note.appointment.client.fullName} · ${saveStatus}`}
      trailing={note.generation && <Badge label="AI draft" tone="primary" icon={Sparkles} />}
    />
  );
  return <DraftEditor header={header} note={note} draft={draft} />;
}

function describeSaveStatus({ hasPendingWrites, hasWriteFailed, isOnline }) {
  if (hasPendingWrites && hasWriteFailed) {
    return 'Not saved yet';
  }
  return hasPendingWrites && !isOnline ? 'Saved on this phone' : 'Saved';
}
