import { test } from '../support/fixtures.mjs';
import { captureWebState } from '../support/web.mjs';
import { WEB_STATES } from '../support/webStates.mjs';

for (const [name, showState] of Object.entries(WEB_STATES)) {
  test(`web: ${name}`, async ({ page, server, practice }) => {
    await showState({ page, server, practice });
    await captureWebState(page, name);
  });
}
