export const CLIENT_ROUTES = [
  {
    path: 'clients',
    lazy: { Component: async () => (await import('./pages/Clients/ClientsPage')).ClientsPage },
  },
  {
    path: 'clients/import',
    lazy: {
      Component: async () => (await import('./pages/ClientImport/ImportPage')).ImportPage,
    },
  },
  {
    path: 'clients/:clientId/:tab?',
    lazy: {
      Component: async () =>
        (await import('./pages/ClientRecord/ClientRecordPage')).ClientRecordPage,
    },
  },
  {
    path: 'intake-forms',
    lazy: {
      Component: async () => (await import('./pages/IntakeForms/IntakeFormsPage')).IntakeFormsPage,
    },
  },
  {
    path: 'intake-forms/:formId',
    lazy: {
      Component: async () =>
        (await import('./pages/IntakeForms/IntakeReviewPage')).IntakeReviewPage,
    },
  },
];

export const PUBLIC_INTAKE_ROUTES = [
  {
    path: 'intake',
    lazy: { Component: async () => (await import('./pages/Intake/IntakePage')).IntakePage },
  },
];
