import { Center } from '@mantine/core';
import { BrandMark } from './BrandMark';

export function StartupScreen() {
  return (
    <Center mih="100dvh" role="status" aria-label="Loading Stillnote">
      <BrandMark size={64} />
    </Center>
  );
}
