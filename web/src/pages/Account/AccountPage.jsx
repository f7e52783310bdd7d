import { Button, SegmentedControl, useMantineColorScheme } from '@mantine/core';
import { LogOut } from 'lucide-react';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { useCurrentUser, useSignOut } from '../../hooks/useSession';
import { DevicesSection } from './DevicesSection';
import { PasskeysSection } from './PasskeysSection';
import { PasswordSection } from './PasswordSection';

const COLOR_SCHEMES = [
  { value: 'auto', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AccountPage() {
  const user = useCurrentUser();
  const signOut = useSignOut();
  const { colorScheme, setColorScheme } = useMantineColorScheme();

  return (
    <Page
      title="Account"
      subtitle={`${user.displayName} · ${user.email}`}
      maxWidth={820}
      actions={
        <Button
          variant="default"
          leftSection={<LogOut size={18} />}
          loading={signOut.isPending}
          onClick={() => signOut.mutate()}
        >
          Sign out
        </Button>
      }
    >
      <DevicesSection />
      <PasskeysSection />
      <PasswordSection />
      <Section title="Appearance">
        <SegmentedControl
          aria-label="Appearance"
          w="fit-content"
          data={COLOR_SCHEMES}
          value={colorScheme}
          onChange={setColorScheme}
        />
      </Section>
    </Page>
  );
}
