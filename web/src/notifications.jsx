import { notifications } from '@mantine/notifications';
import { Check, CircleAlert } from 'lucide-react';

export function showSuccess(message) {
  notifications.show({
    message,
    color: 'success',
    icon: <Check size={16} />,
    role: 'status',
  });
}

export function showError(message) {
  notifications.show({
    message,
    color: 'danger',
    icon: <CircleAlert size={16} />,
    autoClose: 12_000,
  });
}
