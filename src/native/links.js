import { Linking } from 'react-native';

async function dialNumber(phone) {
  const url = `tel:${phone.replace(/[^\d+]/g, '')}`;
  try {
    // The iOS simulator resolves with false.
    return (await Linking.openURL(url)) !== false;
  } catch {
    // iOS also rejects when the user declines its "Call?" confirmation.
    return Linking.canOpenURL(url);
  }
}

export const links = {
  dialNumber,
  openUrl: url => Linking.openURL(url),
};
