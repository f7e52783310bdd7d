import { Linking } from 'react-native';

import { links } from './links';

test('dialling strips the spaces from the number', async () => {
  Linking.openURL.mockResolvedValue(true);

  expect(await links.dialNumber('13 11 14')).toBe(true);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:131114');
});

test('a device with no dialler reports that it cannot dial', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(false);

  expect(await links.dialNumber('000')).toBe(false);
});

test('declining the call confirmation is not an inability to dial', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(true);

  expect(await links.dialNumber('000')).toBe(true);
});
