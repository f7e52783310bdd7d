import { ShieldCheck } from 'lucide-react';
import { Outlet } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { useCurrentUser } from '../hooks/useSession';

export function AdminGate() {
  if (useCurrentUser().isPracticeAdmin) {
    return <Outlet />;
  }
  return (
    <Page title="Admins only">
      <EmptyState
        icon={ShieldCheck}
        title="This page is for practice admins"
        message="If you need it, ask one of them to make you an admin."
      />
    </Page>
  );
}
