import { expect, test } from '../support/fixtures.mjs';
import { expectAccessibleInEveryVariant } from '../support/web.mjs';
import { WEB_STATES } from '../support/webStates.mjs';

for (const [name, showState] of Object.entries(WEB_STATES)) {
  test(`${name} is accessible and obeys the content security policy`, async ({
    page,
    server,
    practice,
  }) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        problems.push(message.text());
      }
    });

    await showState({ page, server, practice });

    await expectAccessibleInEveryVariant(page);
    expect(problems).toEqual([]);
  });
}
