import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StorageFailureBanner } from '../../components/StorageFailureBanner';
import { TextButton } from '../../components/TextButton';
import { useShowDialog } from '../../context/DialogContext';
import { editSection } from '../../store/notes';
import { SPACING } from '../../theme/tokens';
import { isRiskScreenComplete } from '../../utils/risk';
import { SECTIONS } from '../../utils/sections';
import { ActionRow } from '../Session/ActionRow';
import { returnToToday } from '../Session/sessionNavigation';
import { useDiscardNote } from '../Session/useDiscardNote';
import { DraftNotices } from './DraftNotices';
import { hasEditsToLose } from './generation';
import { RiskSectionCard, SectionCard } from './SectionCard';
import { useApproval } from './useApproval';

export function DraftEditor({ header, note, draft }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const confirmDiscard = useDiscardNote(note);
  const { approveSummary, isApproving, errorMessage, clearError } = useApproval(note);
  const isModelDrafted = note.generation !== null;

  function handleChangeText(section, text) {
    // iOS applies a pending autocorrection on blur, which would follow the tap on Approve.
    if (!isApproving) {
      clearError();
      dispatch(editSection({ noteId: note.id, section, text }));
    }
  }

  function confirmRegeneration() {
    return showDialog({
      icon: RefreshCw,
      tone: 'warning',
      title: 'Replace your edits?',
      message:
        'A new draft replaces what you wrote in every section except Risk. If it doesn’t come back, nothing changes.',
      actions: [{ label: 'Replace with a new draft', value: true }],
      cancelLabel: 'Keep my edits',
    });
  }

  async function regenerateDraft() {
    if (!isRiskScreenComplete(note.riskScreen)) {
      navigation.navigate('Risk', { noteId: note.id });
    } else if (!hasEditsToLose(note) || (await confirmRegeneration())) {
      draft.requestDraft({ isRegeneration: true });
    }
  }

  const actions = (
    <>
      {errorMessage && (
        <Banner tone="danger" icon={CircleAlert} message={errorMessage} style={styles.error} />
      )}
      <ActionRow>
        {!draft.manualReason && (
          <TextButton
            label={isModelDrafted ? 'Regenerate' : 'Draft with AI'}
            icon={isModelDrafted ? RefreshCw : Sparkles}
            isDisabled={isApproving || !draft.isOnline}
            onPress={regenerateDraft}
          />
        )}
        {draft.lines.length > 0 && (
          <TextButton
            label="Transcript"
            icon={TextAlignStart}
            isDisabled={isApproving}
            onPress={() => navigation.navigate('Transcript', { noteId: note.id })}
          />
        )}
        <TextButton
          label="Discard"
          icon={Trash}
          color="textSecondary"
          isDisabled={isApproving}
          onPress={confirmDiscard}
        />
      </ActionRow>
    </>
  );

  return (
    <Screen
      header={header}
      footerAccessory={actions}
      footer={
        <Button label="Approve" icon={Check} isLoading={isApproving} onPress={approveSummary} />
      }
    >
      <StorageFailureBanner />
      <DraftNotices note={note} draft={draft} onRetry={regenerateDraft} />
      {SECTIONS.map(section => {
        const Card = section.key === 'risk' ? RiskSectionCard : SectionCard;
        return (
          <Card
            key={section.key}
            note={note}
            section={section}
            isReadOnly={isApproving}
            onChangeText={text => handleChangeText(section.key, text)}
          />
        );
      })}
      <TextButton
        label="Finish later"
        icon={Clock}
        isDisabled={isApproving}
        onPress={() => returnToToday(navigation)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ error: { marginTop: SPACING.sm } });
