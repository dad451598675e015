import { userRows } from '../support/storedRows';

import { expect, test } from './fixtures';

test('an amount can be corrected in its middle, while its digits regroup', async ({
  app,
  page,
}) => {
  await app.open(userRows([]), '/currency/USD');
  const field = page.getByLabel('Amount in USD');
  for (const [typed, stepsLeft, keys, result] of [
    ['1500', 4, ['Backspace', '2'], '2,500'],
    ['12500', 2, ['Backspace', '7'], '12,700'],
    ['12500', 3, ['Backspace', 'Backspace'], '1,500'],
    ['1234,56', 3, ['9', '8'], '123,498.56'],
  ]) {
    await field.fill('');
    await field.pressSequentially(typed);
    for (const key of [...Array(stepsLeft).fill('ArrowLeft'), ...keys])
      await page.keyboard.press(key);
    await expect(field).toHaveValue(result);
  }
});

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
