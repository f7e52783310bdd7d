import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { describeDocument, getDocumentType } from '../Document/documentTypes';

export function DocumentsTab({ clientFile: { documents } }) {
  const navigation = useNavigation();

  if (documents.length === 0) {
    return (
      <EmptyState
        icon={FolderOpen}
        title="No documents"
        message="Referrals, intake forms and other files added in the Stillnote web app will appear here."
      />
    );
  }
  return (
    <>
      <ListCard>
        {documents.map(document => (
          <ListRow
            key={document.id}
            icon={getDocumentType(document.mimeType).icon}
            title={document.title}
            subtitle={describeDocument(document)}
            onPress={() => navigation.navigate('Document', { document })}
          />
        ))}
      </ListCard>
      <Text variant="secondary" isCentered>
        Documents are never kept on this phone.
      </Text>
    </>
  );
}
