import { Button } from '@mantine/core';
import { PublicPage } from '../../components/PublicPage';
import { restartApp } from '../../hooks/useSession';
import { PasswordForm } from './PasswordForm';
import { SecondFactorForm } from './SecondFactorForm';
import { useSignIn } from './useSignIn';

/** With `returningUser`, only that user can sign in, because their page is still in memory. */
export function SignInPage({ returningUser }) {
  const signIn = useSignIn();

  if (signIn.challenge) {
    return (
      <PublicPage
        title="Enter your 6-digit code"
        subtitle="Open your authenticator app and type the code shown for Stillnote."
      >
        <SecondFactorForm signIn={signIn} />
      </PublicPage>
    );
  }
  if (returningUser) {
    return (
      <PublicPage
        title="You’ve been signed out"
        subtitle="Stillnote signs you out after 15 minutes away. Sign in to carry on: anything you were typing is still here."
      >
        <PasswordForm signIn={signIn} fixedEmail={returningUser.email} />
        <Button variant="transparent" onClick={restartApp}>
          Sign in as someone else
        </Button>
      </PublicPage>
    );
  }
  return (
    <PublicPage
      title="Stillnote"
      documentTitle="Sign in"
      subtitle="Stay with your client. The notes can follow."
    >
      <PasswordForm signIn={signIn} />
    </PublicPage>
  );
}
