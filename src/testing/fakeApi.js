import { AxiosError } from 'axios';

import { buildAppointment, buildClient, buildPractice, buildUser } from './factories';
import { AUTH_ROUTES, PUBLIC_ROUTES } from './fakeAuthRoutes';
import { NOTE_ROUTES } from './fakeNoteRoutes';
import { READ_ROUTES } from './fakeReadRoutes';
import { createHttpError } from './httpError';

const ROUTES = { ...PUBLIC_ROUTES, ...AUTH_ROUTES, ...READ_ROUTES, ...NOTE_ROUTES };

function matchRoute(method, path) {
  for (const route of Object.keys(ROUTES)) {
    const match = new RegExp(`^${route.replace(':id', '([^/]+)')}$`).exec(`${method} ${path}`);
    if (match) {
      return { route, params: { id: match[1] } };
    }
  }
  throw new Error(`The fake API has no route for ${method} ${path}`);
}

function createData({ clients = [buildClient()], ...overrides }) {
  return {
    users: [buildUser()],
    practice: buildPractice(),
    clients,
    appointments: clients.slice(0, 1).map(client => buildAppointment({ client })),
    notes: [],
    viewEvents: [],
    sessions: [],
    passkeyOptions: null,
    clockOffsetMs: 0,
    ...overrides,
  };
}

function copyThroughJson(value) {
  return value === undefined ? '' : JSON.parse(JSON.stringify(value));
}

/**
 * An in-memory API as an axios adapter. By default it holds one client, whose
 * appointment starts now. Routes are named like 'GET /clients/:id'.
 */
export function createFakeApi(dataOverrides = {}) {
  const data = createData(dataOverrides);
  const requests = [];
  const nextFailures = new Map();
  const heldRoutes = new Map();
  let isOffline = false;

  function handleRequest({ route, params, body, query, authorization }) {
    const failure = nextFailures.get(route);
    if (failure) {
      nextFailures.delete(route);
      throw createHttpError(failure.status, failure.code, failure.details);
    }
    const session = data.sessions.find(({ token }) => authorization === `Bearer ${token}`);
    if (!session && !(route in PUBLIC_ROUTES)) {
      throw createHttpError(401, 'session_expired');
    }
    return ROUTES[route]({ data, params, body, query, session, user: session?.user });
  }

  async function adapter(config) {
    if (isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = {
      ...matchRoute(config.method.toUpperCase(), config.url),
      body: config.data ? JSON.parse(config.data) : undefined,
      query: config.params,
      authorization: config.headers.Authorization,
    };
    requests.push(request);
    await heldRoutes.get(request.route);
    try {
      const body = copyThroughJson(await handleRequest(request));
      return { status: body === '' ? 204 : 200, data: body, headers: {}, config };
    } catch (error) {
      if (!error.body) {
        throw error;
      }
      const response = { status: error.status, data: error.body, headers: {}, config };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
  }

  return {
    adapter,
    data,
    requests,
    getRequests: route => requests.filter(request => request.route === route),
    setOffline(value) {
      isOffline = value;
    },
    failNext(route, { status, code, details }) {
      nextFailures.set(route, { status, code, details });
    },
    /** Leaves requests to `route` unanswered until the returned function is called. */
    holdRoute(route) {
      let releaseRoute;
      heldRoutes.set(
        route,
        new Promise(resolve => {
          releaseRoute = resolve;
        }),
      );
      return releaseRoute;
    },
  };
}
