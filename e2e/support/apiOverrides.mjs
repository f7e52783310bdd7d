/* Alters API responses in the page, for states that the seed does not hold. */

function matchPath(pathPattern) {
  return url => new RegExp(`^${pathPattern}$`).test(url.pathname);
}

/** Replaces the JSON body of each response with `editBody(body)`. */
export function editResponses(page, pathPattern, editBody) {
  return page.route(matchPath(pathPattern), async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editBody(await response.json()) });
  });
}

export function failRequests(page, pathPattern, { status = 500, code = 'internal_error' } = {}) {
  return page.route(matchPath(pathPattern), route =>
    route.fulfill({
      status,
      json: { code, message: code },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}

/** Leaves requests unanswered until the returned function fails them. */
export async function holdRequests(page, pathPattern) {
  const heldRoutes = [];
  const matcher = matchPath(pathPattern);
  await page.route(matcher, route => heldRoutes.push(route));
  return async function abortRequests() {
    await Promise.all(heldRoutes.map(route => route.abort()));
    await page.unroute(matcher);
  };
}
