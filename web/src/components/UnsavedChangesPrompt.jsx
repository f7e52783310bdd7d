import { useWindowEvent } from '@mantine/hooks';
import { useContext, useEffect } from 'react';
import { useBlocker } from 'react-router';
import { SessionIdContext } from '../hooks/useSession';
import { DiscardChangesModal } from './DiscardChangesModal';

function isLeavingPage({ currentLocation, nextLocation }) {
  return currentLocation.pathname !== nextLocation.pathname;
}

function NavigationBlocker({ onOpenChange }) {
  const blocker = useBlocker(isLeavingPage);
  const isOpen = blocker.state === 'blocked';
  useEffect(() => {
    onOpenChange?.(isOpen);
  }, [isOpen, onOpenChange]);
  useWindowEvent('beforeunload', event => event.preventDefault());

  return (
    isOpen && (
      <DiscardChangesModal
        title="Leave without saving?"
        discardLabel="Leave"
        onKeep={blocker.reset}
        onDiscard={blocker.proceed}
      />
    )
  );
}

/** While mounted, asks before a link, Back, a reload or closing the tab leaves the page. */
export function UnsavedChangesPrompt({ onOpenChange }) {
  // When SessionGate reveals a hidden page, a surviving useBlocker registers a blocker that it
  // never removes, which would stop all navigation. The key remounts it instead.
  return <NavigationBlocker key={useContext(SessionIdContext)} onOpenChange={onOpenChange} />;
}
