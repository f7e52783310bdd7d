import Cake from 'lucide-react-native/icons/cake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { formatDate } from '../../utils/dates';

const STATUS_BADGES = {
  active: { label: 'Active', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

/** Replaces the spaces inside phone numbers with no-break spaces. */
function joinDigitGroups(text) {
  return text.replace(/([\d)]) (?=\d)/g, '$1\u00a0');
}

function DetailRow({ icon, label, value }) {
  return (
    <View accessible style={styles.detailRow}>
      <IconTile icon={icon} tone={value ? 'primary' : 'neutral'} />
      <View style={styles.text}>
        <Text variant="secondary">{label}</Text>
        {value ? (
          <Text variant="bodyStrong">{joinDigitGroups(value)}</Text>
        ) : (
          <Text color="textSecondary">Not recorded</Text>
        )}
      </View>
    </View>
  );
}

export function ProfileTab({ clientFile }) {
  const { fullName, status, dateOfBirth, pronouns, phone, email, emergencyContact } = clientFile;
  return (
    <>
      <Card style={styles.identity}>
        <Avatar name={fullName} size={56} />
        <View style={styles.name}>
          <Text variant="title">{fullName}</Text>
          <Badge {...STATUS_BADGES[status]} />
        </View>
      </Card>
      <ListCard>
        <DetailRow icon={LifeBuoy} label="Emergency contact" value={emergencyContact} />
      </ListCard>
      <ListCard>
        <DetailRow
          icon={Cake}
          label="Date of birth"
          value={dateOfBirth && formatDate(dateOfBirth)}
        />
        <DetailRow icon={User} label="Pronouns" value={pronouns} />
        <DetailRow icon={Phone} label="Phone" value={phone} />
        <DetailRow icon={Mail} label="Email" value={email} />
      </ListCard>
      <Text variant="secondary" isCentered>
        Details are edited in the Stillnote web app.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  detailRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  text: { flex: 1 },
});
