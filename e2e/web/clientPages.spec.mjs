import { CLIENT_PAGE_WALKS } from '../support/clientStates.mjs';
import { test } from '../support/fixtures.mjs';
import { expectAccessibleInEveryVariant, signInOnWeb } from '../support/web.mjs';

for (const { title, scenario = 'full', getPath, walk } of CLIENT_PAGE_WALKS) {
  test.describe(() => {
    test.use({ scenario });

    test(`${title}: every state is accessible at both widths, light and dark`, async ({
      page,
      server,
      practice,
    }) => {
      test.slow();
      await signInOnWeb(page, server, practice, getPath(practice));
      await walk(page, name => test.step(name, () => expectAccessibleInEveryVariant(page)));
    });
  });
}
