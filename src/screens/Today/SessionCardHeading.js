import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/tokens';

/** The top of a session card. The avatar opens the client's file. */
export function SessionCardHeading({ overline, overlineColor = 'primary', client, detail }) {
  const navigation = useNavigation();
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <Text variant="overline" color={overlineColor} maxFontSizeMultiplier={1.5}>
          {overline}
        </Text>
        <Text variant="title" maxFontSizeMultiplier={1.5} style={styles.name}>
          {client.fullName}
        </Text>
        <Text variant="secondary">{detail}</Text>
      </View>
      <Touchable
        aria-label={`Open the file of ${client.fullName}`}
        onPress={() => navigation.navigate('ClientFile', { clientId: client.id })}
      >
        <Avatar name={client.fullName} size={52} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  name: { fontSize: 20, lineHeight: 26 },
});
