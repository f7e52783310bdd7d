import { Button } from '@mantine/core';
import { Compass } from 'lucide-react';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={Compass}
        title="There’s nothing at this address"
        message="The link may be out of date or mistyped."
        action={
          <Button component={Link} to="/calendar" variant="light">
            Go to the calendar
          </Button>
        }
      />
    </Page>
  );
}
