import { createBrowserRouter, Navigate, ScrollRestoration } from 'react-router';
import { LoadingState } from './components/LoadingState';
import { StartupScreen } from './components/StartupScreen';
import { AppLayout } from './layout/AppLayout';
import { CrashPage } from './pages/CrashPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { AdminGate } from './session/AdminGate';
import { SessionGate } from './session/SessionGate';

// The skeleton shows while the calendar's bundle loads.
function CalendarRedirect() {
  return (
    <>
      <Navigate to="/calendar" replace />
      <LoadingState />
    </>
  );
}

function createLazyRoute(path, exportName, importModule) {
  return { path, lazy: { Component: async () => (await importModule())[exportName] } };
}

const ADMIN_ROUTES = [
  createLazyRoute('audit-log', 'AuditLogPage', () => import('./pages/AuditLog/AuditLogPage')),
  createLazyRoute('practice', 'PracticePage', () => import('./pages/Practice/PracticePage')),
];

const SIGNED_IN_ROUTES = [
  { index: true, Component: CalendarRedirect },
  createLazyRoute('calendar', 'CalendarPage', () => import('./pages/Calendar/CalendarPage')),
  createLazyRoute('clients', 'ClientsPage', () => import('./pages/Clients/ClientsPage')),
  createLazyRoute('clients/import', 'ImportPage', () => import('./pages/ClientImport/ImportPage')),
  createLazyRoute(
    'clients/:clientId/:tab?',
    'ClientRecordPage',
    () => import('./pages/ClientRecord/ClientRecordPage'),
  ),
  createLazyRoute(
    'intake-forms',
    'IntakeFormsPage',
    () => import('./pages/IntakeForms/IntakeFormsPage'),
  ),
  createLazyRoute(
    'intake-forms/:formId',
    'IntakeReviewPage',
    () => import('./pages/IntakeForms/IntakeReviewPage'),
  ),
  createLazyRoute('account', 'AccountPage', () => import('./pages/Account/AccountPage')),
  { Component: AdminGate, children: ADMIN_ROUTES },
  { path: '*', Component: NotFoundPage },
];

const PUBLIC_ROUTES = [
  createLazyRoute('intake', 'IntakePage', () => import('./pages/Intake/IntakePage')),
  createLazyRoute(
    'invitation',
    'InvitationPage',
    () => import('./pages/Invitation/InvitationPage'),
  ),
];

function SignedInRoot() {
  return (
    <SessionGate>
      <AppLayout />
      <ScrollRestoration />
    </SessionGate>
  );
}

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: CrashPage,
      HydrateFallback: StartupScreen,
      children: [...PUBLIC_ROUTES, { Component: SignedInRoot, children: SIGNED_IN_ROUTES }],
    },
  ],
  { basename: '/app' },
);
