import LogOut from 'lucide-react-native/icons/log-out';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useBiometricSensor } from '../../hooks/useBiometricSensor';
import { selectUser } from '../../store/auth/authSlice';
import { selectPractice } from '../../store/cache/cacheSlice';
import { appearanceChanged, selectAppearance } from '../../store/preferencesSlice';
import { SPACING } from '../../theme/tokens';
import { SpeechRow } from './SpeechRow';
import { SyncRows } from './SyncRows';
import { useSignOut } from './useSignOut';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function AccountCard() {
  const user = useSelector(selectUser);
  const practice = useSelector(selectPractice);
  return (
    <Card style={styles.account}>
      <Avatar name={user.displayName} size={52} />
      <View style={styles.accountText}>
        <Text variant="title">{user.displayName}</Text>
        <Text variant="secondary">{user.email}</Text>
        {practice && <Text variant="secondary">{practice.name}</Text>}
      </View>
    </Card>
  );
}

function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function SettingsScreen() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  const sensor = useBiometricSensor();
  const signOut = useSignOut();

  return (
    <Screen header={<Header title="Settings" />}>
      <AccountCard />
      <Section title="Sync">
        <SyncRows />
      </Section>
      <Section title="This phone">
        <ListCard>
          <SpeechRow />
          <ListRow
            icon={sensor.icon}
            title={sensor.title}
            subtitle="Asked every time you open the app"
          />
        </ListCard>
      </Section>
      <Section title="Appearance">
        <Card style={styles.appearance}>
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={value => dispatch(appearanceChanged(value))}
          />
        </Card>
      </Section>
      <Button
        label="Sign out"
        icon={LogOut}
        variant="outline"
        onPress={signOut}
        style={styles.signOut}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center' },
  accountText: { flex: 1 },
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  appearance: { padding: SPACING.sm },
  signOut: { marginTop: SPACING.sm },
});
