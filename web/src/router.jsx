import { ModalsProvider } from '@mantine/modals';
import { createBrowserRouter, Navigate, Outlet } from 'react-router';
import { CLIENT_ROUTES, PUBLIC_INTAKE_ROUTES } from './clientRoutes';
import { StartupScreen } from './components/StartupScreen';
import { AppLayout } from './layout/AppLayout';
import { CrashPage } from './pages/CrashPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { SessionGate } from './session/SessionGate';

const SIGNED_IN_ROUTES = [
  { index: true, element: <Navigate to="/calendar" replace /> },
  ...CLIENT_ROUTES,
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      element: (
        <ModalsProvider>
          <Outlet />
        </ModalsProvider>
      ),
      ErrorBoundary: CrashPage,
      HydrateFallback: StartupScreen,
      children: [
        ...PUBLIC_INTAKE_ROUTES,
        {
          element: (
            <SessionGate>
              <AppLayout />
            </SessionGate>
          ),
          children: SIGNED_IN_ROUTES,
        },
      ],
    },
  ],
  { basename: '/app' },
);
