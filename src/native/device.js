import { getModel, getUniqueId } from 'react-native-device-info';

export const device = {
  getDeviceId: getUniqueId,

  // The model identifies the phone in the list of signed-in devices. Its own name is just
  // "iPhone" on iOS without a special entitlement.
  async getDeviceName() {
    return getModel();
  },
};
