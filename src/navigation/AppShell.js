import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';

import { DialogProvider } from '../context/DialogContext';
import { DoubleTapProvider } from '../context/DoubleTapContext';
import { ThemeProvider, useTheme } from '../context/ThemeContext';
import { ToastProvider } from '../context/ToastContext';
import { EnrolmentScreen } from '../screens/Auth/EnrolmentScreen';
import { SecondFactorScreen } from '../screens/Auth/SecondFactorScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { CrisisProvider } from '../screens/Crisis/CrisisProvider';
import { BrandPanel } from '../screens/Lock/BrandPanel';
import { LockGate } from '../screens/Lock/LockGate';
import { PrivacyCover } from '../screens/Lock/PrivacyCover';
import { RestoreFailedScreen } from '../screens/Startup/RestoreFailedScreen';
import { selectAuthStatus } from '../store/auth/authSlice';
import { selectAppearance } from '../store/preferencesSlice';
import { RootNavigator } from './RootNavigator';

function SignedInContent() {
  return (
    <LockGate>
      <ToastProvider>
        <DialogProvider>
          <RootNavigator />
        </DialogProvider>
      </ToastProvider>
    </LockGate>
  );
}

function RestoreFailedContent() {
  return (
    <DialogProvider>
      <RestoreFailedScreen />
    </DialogProvider>
  );
}

const CONTENT_BY_AUTH_STATUS = {
  restoring: BrandPanel,
  restoreFailed: RestoreFailedContent,
  keyMissing: RestoreFailedContent,
  signedOut: SignInScreen,
  secondFactor: SecondFactorScreen,
  enrolling: EnrolmentScreen,
  signedIn: SignedInContent,
};

function ThemedStatusBar() {
  const { isDark } = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

export function AppShell() {
  const appearance = useSelector(selectAppearance);
  const Content = CONTENT_BY_AUTH_STATUS[useSelector(selectAuthStatus)];
  return (
    <ThemeProvider appearance={appearance}>
      <ThemedStatusBar />
      <CrisisProvider>
        <PrivacyCover>
          <DoubleTapProvider>
            <Content />
          </DoubleTapProvider>
        </PrivacyCover>
      </CrisisProvider>
    </ThemeProvider>
  );
}
