import { useDispatch, useSelector } from 'react-redux';

import { saveRiskScreen, selectLines } from '../../store/notes';
import { createRiskScreen } from '../../utils/risk';

/** A note's risk screen. Every change is saved at once, whether or not it is complete. */
export function useRiskScreen(note) {
  const dispatch = useDispatch();
  const lines = useSelector(state => selectLines(state, note.id));
  const riskScreen = note.riskScreen ?? createRiskScreen();
  const { answers, quotes } = riskScreen;

  const save = changes => dispatch(saveRiskScreen({ noteId: note.id, ...riskScreen, ...changes }));
  const getOtherQuotes = lineIndex => quotes.filter(quote => quote.lineIndex !== lineIndex);

  return {
    ...riskScreen,
    lines,
    setAnswer: (itemKey, answer) => save({ answers: { ...answers, [itemKey]: answer } }),
    setRating: rating => save({ rating }),
    /** Attaches `quote` in transcript order, replacing any other from the same line. */
    setQuote: quote =>
      save({
        quotes: [...getOtherQuotes(quote.lineIndex), quote].sort(
          (first, second) => first.lineIndex - second.lineIndex,
        ),
      }),
    removeQuote: lineIndex => save({ quotes: getOtherQuotes(lineIndex) }),
  };
}
