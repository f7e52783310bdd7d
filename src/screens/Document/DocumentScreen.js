import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { WebAppButton } from '../../components/WebAppButton';
import { useServices } from '../../context/ServicesContext';
import { selectIsOnline } from '../../store/connectivitySlice';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { describeDocument, getDocumentType } from './documentTypes';
import { useDocumentFile } from './useDocumentFile';
import { ZoomableImage } from './ZoomableImage';

const OFFLINE_ERROR = {
  icon: CloudOff,
  title: 'Documents need a connection',
  message: 'They’re never kept on this phone. Try again when you’re back online.',
};

const LOAD_ERROR = {
  title: 'This document didn’t open',
  message: 'Try again, or open it in the Stillnote web app.',
};

function DocumentViewer({ document, header, onRetry }) {
  const { PdfView } = useServices().components;
  const isOnline = useSelector(selectIsOnline);
  const { uri, hasFailed } = useDocumentFile(document);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const handleError = () => setIsUnreadable(true);

  if (hasFailed || isUnreadable) {
    return (
      <Screen header={header}>
        <ErrorState {...(isOnline ? LOAD_ERROR : OFFLINE_ERROR)} onRetry={onRetry} />
      </Screen>
    );
  }
  if (uri === null) {
    return (
      <Screen header={header}>
        <Skeleton hasHero rowCount={3} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      {getDocumentType(document.mimeType).viewer === 'pdf' ? (
        <PdfView uri={uri} onError={handleError} style={styles.pdf} />
      ) : (
        <ZoomableImage uri={uri} label={document.title} onError={handleError} />
      )}
    </Screen>
  );
}

export function DocumentScreen({ navigation, route }) {
  const { document } = route.params;
  const isLocked = useSelector(selectIsLocked);
  const [attemptCount, setAttemptCount] = useState(1);

  const header = (
    <Header
      title={document.title}
      subtitle={describeDocument(document)}
      onBack={navigation.goBack}
      trailing={<Badge label="Read-only" icon={Lock} />}
    />
  );

  if (getDocumentType(document.mimeType).viewer === null) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={FileQuestionMark}
          title="This file can’t be shown here"
          message="The phone opens PDFs and photos. You can download this one in the Stillnote web app."
        >
          <WebAppButton />
        </EmptyState>
      </Screen>
    );
  }

  // Unmounting the viewer deletes its file.
  return isLocked ? null : (
    <DocumentViewer
      key={attemptCount}
      document={document}
      header={header}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1 } });
