import { Button } from '@mantine/core';
import { PublicPage } from '../components/PublicPage';

export function CrashPage() {
  return (
    <PublicPage
      title="This page stopped working"
      subtitle="Everything that you had saved is safe. Check your connection, then reload."
    >
      <Button onClick={() => window.location.reload()}>Reload</Button>
    </PublicPage>
  );
}
