import { CLIENT_PAGE_WALKS } from '../support/clientStates.mjs';
import { test } from '../support/fixtures.mjs';
import { captureWebState, signInOnWeb, WEB_VIEWPORTS } from '../support/web.mjs';

for (const { title, scenario = 'full', getPath, walk } of CLIENT_PAGE_WALKS) {
  test.describe(() => {
    test.use({ scenario, viewport: WEB_VIEWPORTS.desktop });

    test(`web: ${title}`, async ({ page, server, practice }) => {
      test.slow();
      await signInOnWeb(page, server, practice, getPath(practice));
      await walk(page, (name, options) => captureWebState(page, name, options));
    });
  });
}
