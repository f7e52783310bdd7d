/** Backgrounds the app and returns to it. The unlock prompt ends with `biometricResult`. */
export async function leaveAndReturn(phone, biometricResult) {
  await phone.control('setBiometricResult', biometricResult);
  await phone.control('goToBackground');
  await phone.control('goToForeground');
}
