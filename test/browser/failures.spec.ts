import { inTashkent, rowName, town, usedPhone } from '../support/storedRows';

import { expect, test } from './fixtures';

const SAMARKAND = town('Samarkand');

for (const [failure, answer] of Object.entries({
  'a request that hangs': () => {},
  'a Wi-Fi sign-in page': (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }),
  'status 429': (route) => route.fulfill({ status: 429, json: { error: true, reason: 'Limit' } }),
})) {
  test(`after ${failure}, the saved forecast stays, with the badge`, async ({ app, page }) => {
    const rows = usedPhone([SAMARKAND], inTashkent('2026-10-14T14:00'));
    const name = rowName('forecast', SAMARKAND);
    app.answers.forecast = answer;
    await app.open(rows);

    await expect(page.getByTestId('temperature')).toHaveText('20°');
    await expect(app.text('Offline · updated 14:00')).toBeVisible({ timeout: 30_000 });
    await expect(page.getByTestId('temperature')).toHaveText('20°');
    expect(await page.evaluate((key) => localStorage.getItem(key), name)).toBe(rows[name]);
  });
}

test('an unknown link leads home', async ({ app, page }) => {
  await app.open(usedPhone([SAMARKAND]), '/no/such/page');
  await expect(app.chip()).toBeVisible();
  await expect(page).toHaveURL(`${process.env.APP_URL}/`);
});

test('a link straight to the Locations sheet works on a fresh install', async ({ app }) => {
  await app.open({}, '/locations');
  await app.button('Add place').click();
  await app.button('Tashkent').click();
  await expect(app.card('14 days')).toBeVisible();
});
