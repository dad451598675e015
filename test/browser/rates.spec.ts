import { userRows } from '../support/storedRows';

import { expect, test } from './fixtures';

test('after scrolling to the end, a search in any language shows its one row', async ({
  app,
  page,
}) => {
  await app.open(userRows([]), '/rates');
  for (const [query, code] of [
    [' usd ', 'USD'],
    ['евро', 'EUR'],
    ["qirg'iz", 'KGS'],
  ]) {
    await app.text('1 AED').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 9000);
      await expect(app.text('1 ZAR')).toBeInViewport({ timeout: 1000 });
    }).toPass();

    await page.getByRole('searchbox').fill(query);
    await expect(page.getByTestId('rate')).toHaveText([new RegExp(`1 ${code}`)]);
    await expect(page.getByTestId('rate')).toBeInViewport();
    await app.button('Clear the text').click({ delay: 400 });
  }
});
