import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { QuoteBlock } from '../../components/QuoteBlock';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { getAnswerLabel, RISK_ITEMS } from '../../utils/risk';

export function getQuoteCaption(quote) {
  return quote.inputType === 'typed' ? 'Typed by the counsellor' : null;
}

/** The read-only quotes and answers of a risk screen. */
export function RiskRecord({ riskScreen }) {
  const { colors } = useTheme();
  return (
    <>
      {riskScreen.quotes.map((quote, index) => (
        <QuoteBlock
          key={index}
          text={quote.text}
          caption={getQuoteCaption(quote)}
          trailing={<Lock size={16} color={colors.textSecondary} style={styles.lock} />}
        />
      ))}
      <View style={styles.answers}>
        {RISK_ITEMS.map(({ key, label }) => (
          <View key={key} accessible style={styles.answer}>
            <Text variant="secondary" style={styles.answerLabel}>
              {label}
            </Text>
            <Text
              variant="label"
              color={riskScreen.answers[key] === 'notAsked' ? 'textSecondary' : 'text'}
            >
              {getAnswerLabel(riskScreen.answers[key])}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lock: { marginTop: 13, marginRight: SPACING.md },
  answers: { gap: 6, paddingVertical: SPACING.xs },
  answer: { flexDirection: 'row', gap: SPACING.md },
  answerLabel: { flex: 1 },
});
