/** A signer for tests whose API does not verify signatures. */
export const PLAIN_TEXT_SIGNER = {
  createKeyPair: async () => 'public-key',
  deleteKeyPair: async () => {},
  signText: async payload => `signed:${payload}`,
};

export function createFakeBiometrics(signer) {
  let sensorType = 'faceId';
  let biometricResult = 'success';
  let passcodeResult = 'success';
  let promptCount = 0;
  let resolvePendingPrompt = null;

  function waitForBiometricResult() {
    if (biometricResult !== 'pending') {
      return biometricResult;
    }
    return new Promise(resolve => {
      resolvePendingPrompt = resolve;
    });
  }

  return {
    service: {
      getSensorType: async () => sensorType,
      createKeyPair: signer.createKeyPair,
      deleteKeyPair: signer.deleteKeyPair,
      async signPayload({ payload }) {
        promptCount += 1;
        const status = await waitForBiometricResult();
        return status === 'success'
          ? { status, signature: await signer.signText(payload) }
          : { status };
      },
      async promptPasscode() {
        promptCount += 1;
        return { status: passcodeResult };
      },
    },
    controls: {
      /** 'pending' holds each prompt open until another result is set. */
      setBiometricResult(result) {
        biometricResult = result;
        if (result !== 'pending') {
          resolvePendingPrompt?.(result);
          resolvePendingPrompt = null;
        }
      },
      setSensorType(type) {
        sensorType = type;
      },
      setPasscodeResult(result) {
        passcodeResult = result;
      },
      getPromptCount: () => promptCount,
    },
  };
}
