import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useOpenCrisisSheet } from '../../context/CrisisContext';
import { SPACING } from '../../theme/tokens';
import { getFirstName } from '../../utils/names';
import { getRiskScreenProblem, RISK_RATINGS } from '../../utils/risk';
import { AttachedQuote } from './AttachedQuote';

export function RatingCard({ note, riskScreen, problem, onLayout }) {
  const navigation = useNavigation();
  const openCrisisSheet = useOpenCrisisSheet();
  const { rating, quotes, lines } = riskScreen;
  const firstName = getFirstName(note.appointment.client.fullName);
  const openQuotes = () => navigation.navigate('Quotes', { noteId: note.id });
  const problemMessage = {
    risk_screen_required: 'Choose a rating to continue.',
    quote_required: `A ${rating} rating needs a quote. Add at least one thing that ${firstName} said.`,
  }[problem];

  return (
    <Card onLayout={onLayout} style={styles.card}>
      <Text variant="section">Your rating</Text>
      <SegmentedControl
        label="Your rating"
        options={RISK_RATINGS}
        value={rating}
        onChange={riskScreen.setRating}
      />
      {rating === 'high' && (
        <>
          <Text role="alert">{`If ${firstName} may not be safe right now, a crisis line can help.`}</Text>
          <Button
            label="Show crisis lines"
            icon={Phone}
            variant="danger"
            onPress={() => openCrisisSheet()}
          />
        </>
      )}
      {problemMessage && <Banner tone="danger" icon={CircleAlert} message={problemMessage} />}
      <View style={styles.quoteHeading}>
        <Text variant="bodyStrong" style={styles.quoteTitle}>{`In ${firstName}’s words`}</Text>
        <TextButton label="Add quote" icon={Plus} onPress={openQuotes} />
      </View>
      {getRiskScreenProblem(riskScreen) === 'quote_required' && !problemMessage && (
        <Text variant="secondary">A moderate or high rating needs at least one quote.</Text>
      )}
      {note.unsentText.trim() !== '' && (
        <Banner
          message="A quote you typed isn’t attached yet."
          actionLabel="Finish it"
          onAction={openQuotes}
        />
      )}
      {quotes.map(quote => (
        <AttachedQuote
          key={quote.lineIndex}
          quote={quote}
          lines={lines}
          onChange={riskScreen.setQuote}
          onRemove={() => riskScreen.removeQuote(quote.lineIndex)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  quoteHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginVertical: -6,
  },
  quoteTitle: { flexShrink: 1 },
});
