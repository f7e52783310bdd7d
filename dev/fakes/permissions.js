export function createFakePermissions({ onOpenSettings }) {
  let status = 'undetermined';
  let promptResult = 'granted';
  return {
    service: {
      checkSpeechPermission: async () => status,
      async requestSpeechPermission() {
        if (status === 'undetermined') {
          status = promptResult;
        }
        return status;
      },
      openSettings: async () => onOpenSettings(),
    },
    controls: {
      setPermissionStatus(value) {
        status = value;
      },
      setPermissionResult(value) {
        promptResult = value;
      },
    },
  };
}
