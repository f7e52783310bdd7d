import { useWindowEvent } from '@mantine/hooks';
import { modals } from '@mantine/modals';
import { useEffect } from 'react';
import { useBlocker } from 'react-router';

/** While `isDirty`, the browser asks before it reloads or closes the page. */
export function useUnloadPrompt(isDirty) {
  useWindowEvent('beforeunload', event => {
    if (isDirty) {
      event.preventDefault();
    }
  });
}

/** While `isDirty`, asks before any navigation to another page. */
export function useUnsavedChangesPrompt(isDirty) {
  useUnloadPrompt(isDirty);
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      isDirty && currentLocation.pathname !== nextLocation.pathname,
  );

  useEffect(() => {
    if (blocker.state !== 'blocked') {
      return;
    }
    modals.openConfirmModal({
      title: 'Leave without saving?',
      children: 'What you entered on this page hasn’t been saved.',
      labels: { confirm: 'Leave', cancel: 'Keep editing' },
      confirmProps: { color: 'danger' },
      withCloseButton: false,
      closeOnEscape: false,
      closeOnClickOutside: false,
      onConfirm: blocker.proceed,
      onCancel: blocker.reset,
    });
  }, [blocker]);
}
