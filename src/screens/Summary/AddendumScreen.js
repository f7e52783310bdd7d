import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { StorageFailureBanner } from '../../components/StorageFailureBanner';
import { Text } from '../../components/Text';
import { useShowToast } from '../../context/ToastContext';
import { useSubmission } from '../../hooks/useSubmission';
import { MAX_ADDENDUM_LENGTH } from '../../services/sync/textRules';
import { selectCachedSummary } from '../../store/cache/cacheSlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { addAddendum, saveAddendumText, selectAddendumText } from '../../store/notes';
import { formatDate } from '../../utils/dates';
import { LongTextField } from '../Session/LongTextField';
import { getSignedWriteMessage } from '../Session/signedWriteMessages';

export function AddendumScreen({ route, navigation }) {
  const { noteId } = route.params;
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const isOnline = useSelector(selectIsOnline);
  const summary = useSelector(state => selectCachedSummary(state, route.params));
  const text = useSelector(state => selectAddendumText(state, noteId));
  const { submit, isSubmitting, error, clearError } = useSubmission();

  function handleChangeText(nextText) {
    if (!isSubmitting) {
      clearError();
      dispatch(saveAddendumText({ noteId, text: nextText }));
    }
  }

  async function sendAddendum() {
    if (await dispatch(addAddendum(noteId))) {
      showToast('Addendum added');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  const subtitle = summary && `${formatDate(summary.sessionStartsAt)} · ${summary.client.fullName}`;
  return (
    <Screen
      header={<Header title="Add an addendum" subtitle={subtitle} onBack={navigation.goBack} />}
      footer={
        <Button
          label="Add to the record"
          icon={Check}
          isLoading={isSubmitting}
          onPress={() => submit(sendAddendum)}
        />
      }
    >
      <StorageFailureBanner />
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message="You’re offline. Your writing is saved on this phone. Adding it needs a connection."
        />
      )}
      <Card>
        <LongTextField
          label="Addendum"
          placeholder="A correction, or something you’ve learned since"
          value={text}
          onChangeText={handleChangeText}
          readOnly={isSubmitting}
          maxLength={MAX_ADDENDUM_LENGTH}
          error={error && getSignedWriteMessage(error)}
          autoFocus
          inputStyle={styles.input}
        />
        <Text variant="secondary">
          The approved summary stays as it is. Your addendum goes below it with your name and the
          time, and can’t be changed afterwards.
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160 } });
