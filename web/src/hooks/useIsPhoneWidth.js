import { useMediaQuery } from '@mantine/hooks';

export function useIsPhoneWidth() {
  return useMediaQuery('(width < 48em)', undefined, {
    getInitialValueInEffect: false,
  });
}
