import { useDispatch, useSelector } from 'react-redux';

import { useShowToast } from '../../context/ToastContext';
import { MAX_QUOTE_COUNT } from '../../services/sync/textRules';
import { saveRiskScreen, selectLines } from '../../store/notes';
import { createRiskScreen } from '../../utils/risk';

/** A note's risk screen. Every change is saved at once, whether or not it is complete. */
export function useRiskScreen(note) {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const lines = useSelector(state => selectLines(state, note.id));
  const riskScreen = note.riskScreen ?? createRiskScreen();
  const { answers, quotes } = riskScreen;

  const save = changes => dispatch(saveRiskScreen({ noteId: note.id, ...riskScreen, ...changes }));
  const getOtherQuotes = lineIndex => quotes.filter(quote => quote.lineIndex !== lineIndex);

  /** Attaches `quote` in transcript order, replacing any other from the same line. */
  function setQuote(quote) {
    const nextQuotes = [...getOtherQuotes(quote.lineIndex), quote];
    if (nextQuotes.length > MAX_QUOTE_COUNT) {
      showToast(`You can attach up to ${MAX_QUOTE_COUNT} quotes.`, { tone: 'warning' });
    } else {
      save({ quotes: nextQuotes.sort((first, second) => first.lineIndex - second.lineIndex) });
    }
  }

  return {
    ...riskScreen,
    lines,
    setAnswer: (itemKey, answer) => save({ answers: { ...answers, [itemKey]: answer } }),
    setRating: rating => save({ rating }),
    setQuote,
    removeQuote: lineIndex => save({ quotes: getOtherQuotes(lineIndex) }),
  };
}
