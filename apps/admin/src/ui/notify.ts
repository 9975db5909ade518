import { notifications } from '@mantine/notifications';

const FAILURE_DURATION_MS = 12_000;

export function showSuccess(message: string): void {
  notifications.show({ message, role: 'status', withBorder: true });
}

export function showFailure(message: string): void {
  notifications.show({
    message,
    color: 'danger',
    autoClose: FAILURE_DURATION_MS,
    withBorder: true,
  });
}
