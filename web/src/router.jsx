import { ModalsProvider } from '@mantine/modals';
import { createBrowserRouter, Navigate, Outlet, ScrollRestoration } from 'react-router';
import { CLIENT_ROUTES, PUBLIC_INTAKE_ROUTES } from './clientRoutes';
import { StartupScreen } from './components/StartupScreen';
import { AppLayout } from './layout/AppLayout';
import { CrashPage } from './pages/CrashPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { AdminGate } from './session/AdminGate';
import { SessionGate } from './session/SessionGate';

const SIGNED_IN_ROUTES = [
  { index: true, element: <Navigate to="/calendar" replace /> },
  {
    path: 'calendar',
    lazy: { Component: async () => (await import('./pages/Calendar/CalendarPage')).CalendarPage },
  },
  ...CLIENT_ROUTES,
  {
    path: 'account',
    lazy: { Component: async () => (await import('./pages/Account/AccountPage')).AccountPage },
  },
  {
    Component: AdminGate,
    children: [
      {
        path: 'audit-log',
        lazy: {
          Component: async () => (await import('./pages/AuditLog/AuditLogPage')).AuditLogPage,
        },
      },
      {
        path: 'practice',
        lazy: {
          Component: async () => (await import('./pages/Practice/PracticePage')).PracticePage,
        },
      },
    ],
  },
  { path: '*', Component: NotFoundPage },
];

const PUBLIC_ROUTES = [
  ...PUBLIC_INTAKE_ROUTES,
  {
    path: 'invitation',
    lazy: {
      Component: async () => (await import('./pages/Invitation/InvitationPage')).InvitationPage,
    },
  },
];

function PublicRoot() {
  return (
    <ModalsProvider>
      <Outlet />
    </ModalsProvider>
  );
}

// The modals are inside the gate, so that an open one releases its focus trap with the session.
function SignedInRoot() {
  return (
    <SessionGate>
      <ModalsProvider>
        <AppLayout />
        <ScrollRestoration />
      </ModalsProvider>
    </SessionGate>
  );
}

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: CrashPage,
      HydrateFallback: StartupScreen,
      children: [
        { Component: PublicRoot, children: PUBLIC_ROUTES },
        { Component: SignedInRoot, children: SIGNED_IN_ROUTES },
      ],
    },
  ],
  { basename: '/app' },
);
