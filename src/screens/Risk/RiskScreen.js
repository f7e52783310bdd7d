import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StorageFailureBanner } from '../../components/StorageFailureBanner';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../theme/tokens';
import { getRiskScreenProblem, RISK_ANSWERS, RISK_ITEMS } from '../../utils/risk';
import { describeSession } from '../Session/describeSession';
import { NoteLoader } from '../Session/NoteLoader';
import { SessionHeader } from '../Session/SessionHeader';
import { returnToToday } from '../Session/sessionNavigation';
import { useDiscardNote } from '../Session/useDiscardNote';
import { RatingCard } from './RatingCard';
import { useRiskScreen } from './useRiskScreen';

const TITLE = 'Risk screen';

export function RiskScreen() {
  return <NoteLoader title={TITLE}>{note => <RiskForm note={note} />}</NoteLoader>;
}

function RiskForm({ note }) {
  const navigation = useNavigation();
  const riskScreen = useRiskScreen(note);
  const confirmDiscard = useDiscardNote(note);
  const scrollRef = useRef(null);
  const ratingCardTopRef = useRef(0);
  const [blockedCount, setBlockedCount] = useState(0);
  const problem = getRiskScreenProblem(riskScreen);

  // Brings the rating card's problem or crisis prompt into view after it has rendered.
  const isHigh = riskScreen.rating === 'high';
  useEffect(() => {
    if (blockedCount > 0 || isHigh) {
      scrollRef.current?.scrollTo({ y: ratingCardTopRef.current - SPACING.lg });
    }
  }, [blockedCount, isHigh]);

  function handleContinue() {
    if (problem) {
      setBlockedCount(blockedCount + 1);
    } else {
      // Returns to the review that opened this screen, or else replaces this screen.
      navigation.popTo('Review', { noteId: note.id });
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <SessionHeader
          step="Risk"
          title={TITLE}
          subtitle={describeSession(note.appointment)}
          trailing={<TextButton label="Finish later" onPress={() => returnToToday(navigation)} />}
        />
      }
      footer={<Button label="Continue" trailingIcon={ArrowRight} onPress={handleContinue} />}
    >
      <StorageFailureBanner />
      <Text variant="secondary">Note what came up. It’s fine to leave an item as not asked.</Text>
      <ListCard>
        {RISK_ITEMS.map(({ key, label }) => (
          <View key={key} style={styles.item}>
            <Text variant="bodyStrong" style={styles.itemLabel}>
              {label}
            </Text>
            <SegmentedControl
              label={label}
              options={RISK_ANSWERS}
              value={riskScreen.answers[key]}
              onChange={answer => riskScreen.setAnswer(key, answer)}
              style={styles.answers}
            />
          </View>
        ))}
      </ListCard>
      <RatingCard
        note={note}
        riskScreen={riskScreen}
        problem={blockedCount > 0 ? problem : null}
        onLayout={event => (ratingCardTopRef.current = event.nativeEvent.layout.y)}
      />
      <TextButton
        label="Discard this note"
        icon={Trash}
        color="textSecondary"
        onPress={confirmDiscard}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    padding: 5,
  },
  // The answers take their own line when the label's basis does not fit beside them.
  itemLabel: { flexGrow: 100, flexBasis: 110, paddingLeft: 9, paddingVertical: 4, fontSize: 14 },
  answers: { flexGrow: 1, maxWidth: '100%' },
});
