export function createFakeLinks() {
  const dialledNumbers = [];
  const openedUrls = [];
  let canDial = true;
  return {
    service: {
      async dialNumber(phone) {
        if (canDial) {
          dialledNumbers.push(phone);
        }
        return canDial;
      },
      async openUrl(url) {
        openedUrls.push(url);
      },
    },
    controls: {
      setCanDial(value) {
        canDial = value;
      },
      getDialledNumbers: () => dialledNumbers,
      getOpenedUrls: () => openedUrls,
    },
  };
}
