import { Badge, Button, Card, Text } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Monitor, Smartphone } from 'lucide-react';
import { useState } from 'react';
import { fetchDevices, signOutDevice } from '../../../../src/api/account';
import { formatDayAndTime } from '../../../../src/utils/dates';
import { apiClient } from '../../apiClient';
import { ConfirmModal } from '../../components/ConfirmModal';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { showSuccess } from '../../notifications';
import { queryClient } from '../../queryClient';

export const DEVICES_QUERY_KEY = ['account', 'devices'];

const DEVICE_KINDS = {
  phone: { icon: Smartphone, label: 'Phone app' },
  web: { icon: Monitor, label: 'Web app' },
};

function getDeviceLabel({ deviceName, kind }) {
  return deviceName || DEVICE_KINDS[kind].label;
}

function SignOutDeviceModal({ device, onClose }) {
  const signOut = useMutation({
    mutationFn: () => signOutDevice(apiClient, device.id),
    onSuccess: () => {
      showSuccess(`${getDeviceLabel(device)} has been signed out.`);
      onClose();
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY }),
  });

  return (
    <ConfirmModal
      title={`Sign out ${getDeviceLabel(device)}?`}
      confirmLabel="Sign it out"
      mutation={signOut}
      onClose={onClose}
    >
      <Text>
        It loses access to the server straight away.
        {device.kind === 'phone' &&
          ' Its saved client files are removed when it next connects. Notes that it hasn’t sent stay on it, encrypted, until you sign in there again.'}
      </Text>
    </ConfirmModal>
  );
}

function DeviceRow({ device, onSignOut }) {
  const { icon, label } = DEVICE_KINDS[device.kind];

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={getDeviceLabel(device)}
      subtitle={`${label} · ${device.isCurrent ? 'Active now' : formatDayAndTime(device.lastSeenAt, Date.now())}`}
      trailing={
        device.isCurrent ? (
          <Badge color="success">This device</Badge>
        ) : (
          <Button
            variant="subtle"
            px="sm"
            aria-label={`Sign out ${getDeviceLabel(device)}`}
            onClick={onSignOut}
          >
            Sign out
          </Button>
        )
      }
    />
  );
}

export function DevicesSection() {
  const [selected, setSelected] = useState(null);
  const devicesQuery = useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: () => fetchDevices(apiClient),
  });

  return (
    <Section
      title="Signed-in devices"
      description="Lost a phone? Sign it out here, then change your password."
    >
      <QueryState query={devicesQuery} skeleton={<LoadingState rowCount={2} />}>
        {devices => (
          <Card p={0}>
            {devices.map(device => (
              <DeviceRow key={device.id} device={device} onSignOut={() => setSelected(device)} />
            ))}
          </Card>
        )}
      </QueryState>
      {selected && <SignOutDeviceModal device={selected} onClose={() => setSelected(null)} />}
    </Section>
  );
}
