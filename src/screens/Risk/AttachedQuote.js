import Scissors from 'lucide-react-native/icons/scissors';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { QuoteBlock } from '../../components/QuoteBlock';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../theme/tokens';
import { isQuoteVerbatim } from '../../utils/risk';
import { getQuoteCaption } from '../Session/RiskRecord';

/** A quote that can be removed, or shortened when its line also holds the counsellor's words. */
export function AttachedQuote({ quote, lines, onChange, onRemove }) {
  const [isShortening, setIsShortening] = useState(false);

  if (isShortening) {
    return (
      <QuoteShortener
        quote={quote}
        lines={lines}
        onChange={onChange}
        onClose={() => setIsShortening(false)}
      />
    );
  }
  return (
    <QuoteBlock
      text={quote.text}
      caption={getQuoteCaption(quote)}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon={Scissors}
            size={17}
            label={`Shorten quote: ${quote.text}`}
            onPress={() => setIsShortening(true)}
          />
          <IconButton icon={X} label={`Remove quote: ${quote.text}`} onPress={onRemove} />
        </View>
      }
    />
  );
}

function QuoteShortener({ quote, lines, onChange, onClose }) {
  const [text, setText] = useState(quote.text);
  const [isVerbatim, setIsVerbatim] = useState(true);

  // Each verbatim state is saved, so that Continue or leaving keeps what is on screen.
  function handleChangeText(nextText) {
    const nextQuote = { ...quote, text: nextText.trim() };
    const isNextVerbatim = isQuoteVerbatim(nextQuote, lines);
    setText(nextText);
    setIsVerbatim(isNextVerbatim);
    if (isNextVerbatim) {
      onChange(nextQuote);
    }
  }

  return (
    <View>
      <TextField
        label="Delete words from the start or the end"
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        value={text}
        onChangeText={handleChangeText}
        error={isVerbatim ? null : 'A quote must stay exactly as it was said, so this isn’t saved.'}
      />
      <TextButton label={isVerbatim ? 'Done' : 'Undo'} onPress={onClose} style={styles.done} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginLeft: -SPACING.md },
  done: { alignSelf: 'flex-end' },
});
