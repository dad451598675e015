import { inTashkent, town, usedPhone, userRows } from '../support/storedRows';

import { expect, test } from './fixtures';

const WHOLE = { ratio: 0.99 };

test('the hours and the Today row are on the first screen', async ({ app, page }) => {
  await app.open(userRows([town('Bukhara')]));
  await expect(page.getByTestId('hour').first()).toBeInViewport(WHOLE);
  await expect(page.getByTestId('day').first()).toBeInViewport(WHOLE);
});

test('Today opens at this hour, a wet day at its rain, and the last day in view', async ({
  app,
  page,
}) => {
  const hourOfOpenDay = (time) =>
    page.getByTestId('day-details').last().getByTestId('hour').filter({ hasText: time });
  app.now = inTashkent('2026-10-14T22:10');
  await app.open(userRows([town('Bukhara')]));
  for (const [day, shown] of [
    [0, hourOfOpenDay('22:00')],
    [1, hourOfOpenDay('02:00')],
    [13, page.getByTestId('day-details').nth(2)],
  ]) {
    await page.getByTestId('day').nth(day).click({ delay: 400 });
    await expect(shown).toBeInViewport(WHOLE);
  }
});

test('another place starts at the top, and at Now', async ({ app, page }) => {
  await app.open(usedPhone(['Samarkand', 'Nukus'].map(town)));
  await page.getByTestId('tomorrow').scrollIntoViewIfNeeded();
  await page.getByTestId('day').last().scrollIntoViewIfNeeded();
  await app.chip().click();
  await app.button(/^Nukus/).click();
  await expect(page.getByTestId('hour').first()).toBeInViewport(WHOLE);
});

for (const [width, height] of [
  [360, 640],
  [320, 568],
]) {
  test(`at ${width}×${height}, the first launch keeps its buttons in view, also after a refusal`, async ({
    app,
    page,
    context,
  }) => {
    await context.grantPermissions([]);
    await page.setViewportSize({ width, height });
    await app.open();
    await expect(app.button('Pick a place')).toBeInViewport(WHOLE);
    await app.button('Use my location').click();
    await expect(page.getByRole('alert')).toBeInViewport(WHOLE);
    await expect(app.button('Pick a place')).toBeInViewport(WHOLE);
  });
}
