import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { selectLines } from '../../store/notes';
import { NoteLoader } from '../Session/NoteLoader';
import { TranscriptLine } from '../Session/TranscriptLine';
import { describeTranscript } from './describeTranscript';
import { LineList } from './LineList';
import { useTranscriptSearch } from './useTranscriptSearch';

const TITLE = 'Transcript';

const NO_LINES_CONTENT = {
  icon: TextAlignStart,
  title: 'No transcript',
  message: 'Nothing was recorded or typed in this session.',
};

const NO_MATCH_CONTENT = {
  icon: SearchX,
  title: 'No lines match',
  message: 'Try a shorter word, or one that sounds similar.',
};

export function TranscriptScreen() {
  return <NoteLoader title={TITLE}>{note => <Transcript note={note} />}</NoteLoader>;
}

function Transcript({ note }) {
  const navigation = useNavigation();
  const lines = useSelector(state => selectLines(state, note.id));
  const { query, setQuery, lineIndexes } = useTranscriptSearch(lines);
  const subtitle = `${describeTranscript(lines)} · ${note.appointment.client.fullName}`;

  return (
    <Screen
      isScrollable={false}
      header={<Header title={TITLE} subtitle={subtitle} onBack={navigation.goBack} />}
    >
      <LineList
        lineIndexes={lineIndexes}
        renderLine={lineIndex => <TranscriptLine line={lines[lineIndex]} />}
        query={query}
        onChangeQuery={setQuery}
        emptyState={<EmptyState {...(lines.length === 0 ? NO_LINES_CONTENT : NO_MATCH_CONTENT)} />}
      />
    </Screen>
  );
}
