import { someTowns, town, usedPhone, userRows } from '../support/storedRows';

import { expect, test } from './fixtures';

const PLACES = ['Samarkand', 'Nukus', 'Termez'].map(town);

const savedNames = (page) =>
  page.evaluate(() =>
    JSON.parse(localStorage['sabo/places']).data.favourites.map(({ name }) => name),
  );

async function readyToDrag(page) {
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
  // Longer than a double tap.
  await page.waitForTimeout(400);
}

async function openSheet(app, page, rows) {
  await app.open(rows);
  await app.chip().click();
  await readyToDrag(page);
}

/** Moves a finger from the middle of `target`, and lifts it once `held` is done. */
async function slide(page, target, right, down, held = async () => {}) {
  const { x, y, width, height } = await target.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= 20; step++) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + (right * step) / 20, y: y + height / 2 + (down * step) / 20 },
      ],
    });
    await page.waitForTimeout(step === 0 ? 300 : 30);
  }
  await held();
  // Chromium ignores a tap that follows a fling, so the finger comes to rest first.
  await page.waitForTimeout(400);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test('dragging reorders the favourites, and the order survives a relaunch', async ({
  app,
  page,
}) => {
  await openSheet(app, page, usedPhone(PLACES));
  await slide(page, page.getByTestId('grip').first(), 0, 140);
  await expect.poll(() => savedNames(page)).toEqual(['Nukus', 'Termez', 'Samarkand']);

  await app.relaunch('/locations');
  await expect(page.getByTestId('favourite')).toHaveText([/^Nukus/, /^Termez/, /^Samarkand/]);
});

test('a swipe uncovers the button that deletes a favourite', async ({ app, page }) => {
  await openSheet(app, page, usedPhone(PLACES));
  await slide(page, app.button(/^Nukus/), -150, 0);
  await page.getByTestId('swipe-delete').tap();
  await expect(page.getByTestId('favourite')).toHaveText([/^Samarkand/, /^Termez/]);
  expect(await savedNames(page)).toEqual(['Samarkand', 'Termez']);
});

test('a swipe with a mouse does not count as a click on the row', async ({ app, page }) => {
  await openSheet(app, page, usedPhone(PLACES));
  const row = app.button(/^Nukus/);
  await row.hover();
  await page.mouse.down();
  await page.mouse.move(110, (await row.boundingBox()).y + 30, { steps: 15 });
  await page.mouse.up();
  await page.getByTestId('swipe-delete').click();
  await expect(page.getByTestId('favourite')).toHaveText([/^Samarkand/, /^Termez/]);
});

test('20 favourites scroll under a finger', async ({ app, page }) => {
  await openSheet(app, page, usedPhone(someTowns(20)));
  await slide(page, page.getByTestId('favourite').nth(7), 0, -450);
  await expect(page.getByTestId('favourite').nth(13)).toBeInViewport();
});

test('a row dragged to the edge scrolls the list, also after a visit to Add place', async ({
  app,
  page,
}) => {
  await openSheet(app, page, usedPhone(someTowns(20)));
  await app.button('Add place').click();
  await page.getByTestId('place-option').first().hover();
  await page.goBack();
  await readyToDrag(page);
  const farRow = page.getByTestId('favourite').nth(19);
  await slide(page, page.getByTestId('grip').first(), 0, 540, () =>
    expect(farRow).toBeInViewport(),
  );
  await expect.poll(async () => (await savedNames(page)).indexOf('Tashkent')).toBeGreaterThan(12);
});

test('one row is swiped open at a time, with its name in view; a tap or Edit closes it', async ({
  app,
  page,
}) => {
  const openBins = page.getByTestId('swipe-delete').and(page.locator(':enabled'));
  await openSheet(app, page, usedPhone(PLACES));
  await slide(page, app.button(/^Nukus/), -150, 0);
  await expect(app.text('Nukus')).toBeInViewport({ ratio: 1 });
  await app.text('Nukus').tap();
  await expect(openBins).toHaveCount(0);

  await slide(page, app.button(/^Nukus/), -150, 0);
  await slide(page, app.button(/^Termez/), -150, 0);
  await expect(openBins).toHaveCount(1);
  await app.button('Edit').tap();
  await page.waitForTimeout(400);
  await app.button('Done').tap();
  await expect(app.button(/^Samarkand.*Shown now/)).toBeVisible();
  await expect(openBins).toHaveCount(0);
});

async function doubleTap(page, target) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.15]) {
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
    await page.waitForTimeout(150);
  }
  await page.waitForTimeout(600);
}

test('a double tap does what one tap does', async ({ app, page }) => {
  await app.open();
  await doubleTap(page, app.button('Pick a place'));
  await expect(page.getByRole('searchbox')).toBeVisible();

  await app.open(usedPhone(PLACES));
  await doubleTap(page, app.chip());
  await slide(page, app.button(/^Nukus/), -150, 0);
  await doubleTap(page, page.getByTestId('swipe-delete'));
  await doubleTap(page, app.button('Add place'));
  await expect(page.getByRole('searchbox')).toBeVisible();
  expect(await savedNames(page)).toEqual(['Samarkand', 'Termez']);
});

test('a short flick closes a sheet, and a short slow pull does not', async ({ app, page }) => {
  await openSheet(app, page, usedPhone(PLACES));
  await slide(page, app.text('Locations'), 0, 60);
  await readyToDrag(page);

  const { x, y } = await app.text('Locations').boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const [step, type] of ['touchStart', 'touchMove', 'touchMove', 'touchEnd'].entries()) {
    const touchPoints = type === 'touchEnd' ? [] : [{ x: x + 20, y: y + 30 * step }];
    await devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: start + step / 60,
    });
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('one town’s numbers never appear under another’s name, not even for a frame', async ({
  app,
  page,
}) => {
  await app.open({ ...usedPhone(PLACES.slice(0, 2)), ...userRows(PLACES) });
  await expect(app.card('14 days')).toBeVisible();
  await page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].find((element) => element.checkVisibility());
    window.seen = new Set();
    new MutationObserver(() => {
      const name = shown('[aria-label$="change place"]').ariaLabel.split(',')[0];
      for (const figure of [shown('[data-testid=temperature]'), shown('[data-testid=hour]')]) {
        if (figure) window.seen.add(`${name} ${figure.textContent.match(/\d+°/)}`);
      }
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
  });

  for (const name of ['Nukus', 'Termez', 'Samarkand']) {
    await app.chip().click();
    await page.getByTestId('favourite').filter({ hasText: name }).click();
    await expect(app.chip()).toContainText(name);
    await expect(app.card('14 days')).toBeVisible();
  }
  expect(await page.evaluate(() => [...window.seen])).toEqual([
    'Samarkand 20°',
    'Nukus 22°',
    'Termez 36°',
  ]);
});

test('the position is sent and stored only at two decimals', async ({ app, page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.311081, longitude: 69.279737 });
  await app.open();
  await app.button('Use my location').click();
  await expect(app.chip()).toContainText('Tashkent');
  await expect(app.card('This day last year')).toBeVisible();

  const traces = app.requests.join() + (await page.evaluate(() => JSON.stringify(localStorage)));
  expect(new Set(traces.match(/41\.31\d*|69\.2[78]\d*/g))).toEqual(new Set(['41.31', '69.28']));
});

test('pulling a sheet down or going back closes it', async ({ app, page }) => {
  await openSheet(app, page, usedPhone(PLACES));
  await slide(page, app.text('Locations'), 0, 150);
  await expect(page.getByTestId('favourite')).toHaveCount(0);
  await app.chip().click();
  await expect(page).toHaveURL(/locations/);
  await page.goBack();
  await expect(page.getByTestId('favourite')).toHaveCount(0);
});
