import { Anchor, Box, Card, Divider, Stack, Text } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import { CodeInput } from '../../components/CodeInput';
import { Notice } from '../../components/Notice';
import { PublicPage } from '../../components/PublicPage';
import { getErrorMessage } from '../../errors';

const ERROR_MESSAGES = {
  invalid_code:
    'That code didn’t work. Check that you scanned the code on this page, then try the one showing now.',
};

export function AuthenticatorStep({ invitation, acceptance }) {
  return (
    <PublicPage
      title="Connect an authenticator"
      subtitle="Scan this with an authenticator app on your phone. You’ll use its code each time you sign in."
    >
      <Card>
        <Stack ta="center">
          <Box mx="auto" bdrs="md" lh={0} style={{ overflow: 'hidden' }}>
            <QRCodeSVG
              value={invitation.authenticatorUri}
              size={196}
              marginSize={4}
              title="QR code for your authenticator app"
            />
          </Box>
          <div>
            <Text size="sm" c="dimmed">
              Can’t scan it?{' '}
              <Anchor href={invitation.authenticatorUri} inherit underline="always">
                Open it here
              </Anchor>
              , or type this key:
            </Text>
            <Text component="code" display="block" ff="monospace" size="sm" fw={700} mt={4}>
              {invitation.authenticatorSecret.match(/.{4}/g).join(' ')}
            </Text>
          </div>
          <Divider />
          <Text fw={700}>Then enter the 6-digit code that it shows</Text>
          <CodeInput mutation={acceptance} />
        </Stack>
        {acceptance.isError && (
          <Box mt="md">
            <Notice color="danger">{getErrorMessage(acceptance.error, ERROR_MESSAGES)}</Notice>
          </Box>
        )}
      </Card>
    </PublicPage>
  );
}
