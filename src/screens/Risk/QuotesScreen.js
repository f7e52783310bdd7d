import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextButton } from '../../components/TextButton';
import { getFirstName } from '../../utils/names';
import { formatCount } from '../../utils/plural';
import { isLineQuotable } from '../../utils/risk';
import { ActionRow } from '../Session/ActionRow';
import { NoteLoader } from '../Session/NoteLoader';
import { LineList } from '../Transcript/LineList';
import { useTranscriptSearch } from '../Transcript/useTranscriptSearch';
import { QuotableLine } from './QuotableLine';
import { TypedQuoteForm } from './TypedQuoteForm';
import { useRiskScreen } from './useRiskScreen';

const TITLE = 'Choose quotes';

const EMPTY_MESSAGES = {
  all: 'Try a shorter word. If it was misheard or said after you stopped, type it instead.',
  bookmarked: 'Lines that you tap while recording are listed here.',
  attached: 'Lines that you choose as quotes are listed here.',
};

export function QuotesScreen() {
  return <NoteLoader title={TITLE}>{note => <QuotePicker note={note} />}</NoteLoader>;
}

function QuotePicker({ note }) {
  const navigation = useNavigation();
  const { lines, quotes, setQuote, removeQuote } = useRiskScreen(note);
  const { query, setQuery, lineIndexes: matchingIndexes } = useTranscriptSearch(lines);
  const [filter, setFilter] = useState('all');
  const [isTyping, setIsTyping] = useState(note.unsentText.trim() !== '' || lines.length === 0);
  const quotableLineCount = useMemo(() => lines.filter(isLineQuotable).length, [lines]);
  const firstName = getFirstName(note.appointment.client.fullName);

  if (isTyping) {
    return (
      <TypedQuoteForm
        note={note}
        lines={lines}
        onAttach={setQuote}
        onShowTranscript={() => setIsTyping(false)}
      />
    );
  }

  const isAttached = lineIndex => quotes.some(quote => quote.lineIndex === lineIndex);
  const isBookmarked = lineIndex => note.bookmarks.includes(lineIndex);
  const isInFilter = {
    all: lineIndex => isLineQuotable(lines[lineIndex]),
    bookmarked: isBookmarked,
    attached: isAttached,
  }[filter];

  function toggleQuote(lineIndex) {
    const { text } = lines[lineIndex];
    return isAttached(lineIndex) ? removeQuote(lineIndex) : setQuote({ lineIndex, text });
  }

  const filterControl = (
    <SegmentedControl
      label="Lines to show"
      isOnBackground
      value={filter}
      onChange={setFilter}
      options={[
        { value: 'all', label: `All ${quotableLineCount}` },
        { value: 'bookmarked', label: `Bookmarked ${note.bookmarks.length}` },
        { value: 'attached', label: `Attached ${quotes.length}` },
      ]}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={TITLE}
          subtitle={`Tap the lines that ${firstName} said`}
          onBack={navigation.goBack}
        />
      }
      footerAccessory={
        <ActionRow>
          <TextButton label="Type a quote" icon={PenLine} onPress={() => setIsTyping(true)} />
        </ActionRow>
      }
      footer={
        <Button
          label={quotes.length > 0 ? `Attach ${formatCount(quotes.length, 'quote')}` : 'Done'}
          variant={quotes.length > 0 ? 'filled' : 'tonal'}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <LineList
        query={query}
        onChangeQuery={setQuery}
        header={filterControl}
        lineIndexes={matchingIndexes.filter(isInFilter)}
        renderLine={lineIndex => (
          <QuotableLine
            line={lines[lineIndex]}
            isAttached={isAttached(lineIndex)}
            isBookmarked={isBookmarked(lineIndex)}
            onPress={() => toggleQuote(lineIndex)}
          />
        )}
        emptyState={
          <EmptyState icon={SearchX} title="No lines match" message={EMPTY_MESSAGES[filter]} />
        }
      />
    </Screen>
  );
}
