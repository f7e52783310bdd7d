import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import FileText from 'lucide-react-native/icons/file-text';
import FolderIcon from 'lucide-react-native/icons/folder';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { Header } from '../../components/Header';
import { LastUpdatedBanner } from '../../components/LastUpdatedBanner';
import { Screen } from '../../components/Screen';
import { UncachedState } from '../../components/UncachedState';
import { useAuditedView } from '../../hooks/useAuditedView';
import { useCacheRequest } from '../../hooks/useCacheRequest';
import { useNow } from '../../hooks/useNow';
import { TAB_NAVIGATOR_PROPS } from '../../navigation/tabNavigatorProps';
import { getClientFileKey, selectClientFile, selectClients } from '../../store/cache/cacheSlice';
import { refreshClientFile } from '../../store/cache/cacheThunks';
import { describeClient } from '../../utils/clients';
import { ConsentsTab } from './ConsentsTab';
import { DocumentsTab } from './DocumentsTab';
import { ProfileTab } from './ProfileTab';
import { SummariesTab } from './SummariesTab';

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: 'Profile', icon: User, Content: ProfileTab },
  { name: 'Consents', icon: ShieldCheck, Content: ConsentsTab },
  { name: 'Documents', icon: FolderIcon, Content: DocumentsTab },
  { name: 'Summaries', icon: FileText, Content: SummariesTab },
];

export function ClientFileScreen({ navigation, route }) {
  const { clientId } = route.params;
  const dispatch = useDispatch();
  const now = useNow();
  const clientFile = useSelector(state => selectClientFile(state, clientId));
  const listedClient = useSelector(state => selectClients(state).find(({ id }) => id === clientId));
  const request = useCacheRequest(getClientFileKey(clientId));

  async function refreshFile() {
    const { errorCode } = await dispatch(refreshClientFile(clientId));
    return errorCode === null;
  }

  useAuditedView({
    entity: 'client',
    entityId: clientId,
    isCached: Boolean(clientFile),
    fetchRecord: refreshFile,
  });

  const client = clientFile ?? listedClient ?? { fullName: 'Client file' };
  const header = (
    <Header
      title={client.fullName}
      subtitle={describeClient(client, now)}
      onBack={navigation.goBack}
      trailing={<Badge label="Read-only" icon={Lock} />}
    />
  );

  if (!clientFile) {
    return (
      <Screen header={header}>
        <UncachedState subject="This file" request={request} onRetry={refreshFile} />
      </Screen>
    );
  }

  return (
    <>
      {header}
      <Tabs.Navigator {...TAB_NAVIGATOR_PROPS} backBehavior="none">
        {TABS.map(({ name, icon, Content }) => (
          <Tabs.Screen key={name} name={name} options={{ icon }}>
            {() => (
              <Screen>
                <LastUpdatedBanner
                  errorCode={request.errorCode}
                  updatedAt={clientFile.updatedAt}
                  onRetry={refreshFile}
                />
                <Content clientFile={clientFile} now={now} />
              </Screen>
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </>
  );
}
