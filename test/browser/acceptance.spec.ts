import { inTashkent, town, userRows } from '../support/storedRows';

import { expect, test } from './fixtures';

const withSamarkand = userRows([town('Samarkand')]);

async function pickSamarkand(app, page) {
  await app.button('Pick a place').click();
  await page.getByRole('searchbox').fill('samar');
  await app.button('Samarkand, Samarkand Region').click();
}

test.describe('on a Russian phone', () => {
  test.use({ locale: 'ru-RU' });

  test('1. a fresh install leads to Samarkand’s hours to midnight and 14 days', async ({
    app,
    page,
  }) => {
    await app.open();
    await expect(page.getByRole('radio', { name: 'Русский' })).toBeChecked();
    await page.getByRole('radio', { name: 'English' }).click();
    await pickSamarkand(app, page);

    const hours = ['Now', ...[15, 16, 17, 18, 19, 20, 21, 22, 23].map((hour) => `${hour}:00`)];
    await expect(page.getByTestId('hour')).toHaveText(hours.map((hour) => new RegExp(`^${hour}`)));
    await expect(page.getByTestId('day')).toHaveCount(14);
  });
});

test('2. °F shows 20 °C as 68° and wind in mph, with no request', async ({ app, page }) => {
  await app.open(withSamarkand);
  await expect(page.getByTestId('temperature')).toHaveText('20°');
  await expect.poll(() => app.requests.length).toBe(4);

  await app.tab('Settings').click();
  await page.getByRole('radio', { name: '°F' }).click();
  await app.tab('Weather').click();

  await expect(page.getByTestId('temperature')).toHaveText('68°');
  await expect(app.text('7 mph')).toBeVisible();
  expect(app.requests).toHaveLength(4);
});

test('3. Air shows an AQI of 120 in orange, seven pollutants and UV', async ({ app, page }) => {
  await app.open(withSamarkand);
  await app.tab('Air').click();

  await expect(page.getByTestId('aqi')).toHaveText('120');
  await expect(app.text('Unhealthy for sensitive groups').locator('..')).toHaveCSS(
    'background-color',
    'rgb(255, 140, 26)',
  );
  await expect(app.card('Pollutants').getByRole('button')).toHaveText(
    ['PM2.5', 'PM10', 'Dust', 'CO', 'NO₂', 'SO₂', 'O₃'].map(
      (name) => new RegExp(`^${name}[\\d.]+µg/m³`),
    ),
  );
  await expect(app.card('UV index')).toContainText('5Moderate');
});

test('4. Rates starts with USD, EUR and RUB, and “JPY” leaves one row', async ({ app, page }) => {
  await app.open(withSamarkand);
  await app.tab('Rates').click();
  await expect(page.getByTestId('rate')).toContainText([
    '1 USD',
    '1 EUR',
    '1 RUB',
    '1 AED',
    '1 AFN',
  ]);
  await page.getByRole('searchbox').fill('JPY');
  await expect(page.getByTestId('rate')).toHaveText([/1 JPY/]);
});

test('5. reopened in airplane mode, every tab shows the same values with the badge', async ({
  app,
  page,
}) => {
  async function readTabs(status) {
    const values = [];
    for (const [tab, shown] of [
      ['Weather', app.card('Hour by hour')],
      ['Air', app.card('Pollutants')],
      ['Rates', page.getByTestId('rate').first()],
    ]) {
      await app.tab(tab).click();
      await expect(app.button(`${status}, Refresh`)).toBeVisible();
      values.push((await shown.textContent()).slice(0, 120));
    }
    return values;
  }

  await app.open(withSamarkand);
  const online = await readTabs('Updated 14:12');

  app.isOffline = true;
  app.now = inTashkent('2026-10-14T14:20');
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await app.relaunch();
  expect(await readTabs('Offline · updated 14:12')).toEqual(online);
});

test('6. a fresh install in airplane mode says that nothing is saved', async ({
  app,
  page,
  context,
}) => {
  app.isOffline = true;
  await app.open();
  await expect(app.button('Pick a place')).toBeVisible();
  await context.setOffline(true);
  await pickSamarkand(app, page);
  await expect(app.text('No saved data yet; connect to load')).toBeVisible();

  app.isOffline = false;
  await context.setOffline(false);
  await expect(page.getByTestId('temperature')).toHaveText('20°');
});

test('7. Lisbon, found on the World tab, becomes the active favourite', async ({ app, page }) => {
  await app.open(withSamarkand, '/air');
  await app.chip().click();
  await app.button('Add place').click();
  await app.tab('World').click();
  await page.getByRole('searchbox').pressSequentially('Lisbon');
  await app.button('Lisbon, Lisbon District, Portugal').click();

  await expect(app.tab('Weather')).toHaveAttribute('aria-selected', 'true');
  await expect(app.button('Updated 10:12, Refresh')).toBeVisible();
  await app.button('Lisbon, change place').click();
  await expect(page.getByTestId('favourite')).toHaveText([/^Samarkand/, /^Lisbon/]);
});

test('8. deleting the active favourite activates the other', async ({ app }) => {
  await app.open(userRows([town('Termez'), town('Nukus')]));
  await app.chip().click();
  await app.button('Edit').click();
  await app.button('Delete Termez').click();
  await app.button('Close').click();
  await expect(app.chip()).toContainText('Nukus');
});

test('9. a denied location is explained, beside “Pick a place”', async ({ app, context }) => {
  await context.grantPermissions([]);
  await app.open();
  await app.button('Use my location').click();
  await expect(app.text(/was not allowed to use your location/)).toBeVisible();
  await app.button('Pick a place').click();
  await expect(app.button('Tashkent').first()).toBeVisible();
});

test('10. in Russian, tabs, towns and currencies have Russian names', async ({ app, page }) => {
  await app.open(withSamarkand, '/settings');
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect(page.getByRole('tab')).toContainText(['Погода', 'Воздух', 'Курсы', 'Настройки']);

  await app.tab('Курсы').click();
  await expect(app.text('Доллар США')).toBeVisible();
  await app.tab('Погода').click();
  await app.button('Самарканд, сменить место').click();
  await app.button('Добавить место').click();
  await expect(app.button('Андижан').first()).toBeVisible();
});

test('11. on 29 February, last year is 28 February', async ({ app }) => {
  app.now = inTashkent('2028-02-29T12:00');
  await app.open(withSamarkand);
  await expect(app.card('This day last year')).toContainText('28 Feb 2027');
  expect(app.requests.join()).toContain('start_date=2027-02-28&end_date=2027-02-28');
});
