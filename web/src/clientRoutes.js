export const CLIENT_ROUTES = [];
export const PUBLIC_INTAKE_ROUTES = [];
