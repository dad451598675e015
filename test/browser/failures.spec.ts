import { answerTo } from '../support/answers';
import { inTashkent, rowName, town, usedPhone, userRows } from '../support/storedRows';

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

for (const [phoneTime, trueTime, nextHour] of [
  ['14T23:58', '15T00:01', '01:00'],
  ['15T20:12', '15T14:12', '15:00'],
  ['14T14:12', '15T14:12', '15:00'],
]) {
  test(`a phone that says ${phoneTime} at ${trueTime} shows the true hours`, async ({
    app,
    page,
  }) => {
    app.now = inTashkent(`2026-10-${phoneTime}`);
    app.answers.forecast = app.answers.air = (route, url) =>
      route.fulfill({ json: answerTo(url, inTashkent(`2026-10-${trueTime}`)) });
    await app.open(userRows([SAMARKAND]));

    await expect(page.getByTestId('hour').nth(1)).toContainText(nextHour);
    await expect(page.getByTestId('day').first()).toContainText('Today15 Oct');
    await app.button('Air, Sensitive groups, AQI 120').click();
    await expect(page.getByTestId('aqi')).toHaveText('120');
    await expect(app.button(new RegExp(`^Updated ${trueTime.slice(3, 7)}`))).toBeVisible();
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
  await app.button('Tashkent').first().click();
  await expect(app.card('14 days')).toBeVisible();
});
