import axe from 'axe-core';

import { DAY } from '@/lib/calendar';
import { TRANSLATIONS } from '@/lib/i18n/translations';
import { LANGUAGES } from '@/lib/language';

import { sampleAir } from '../../dev/samples/air';
import { sampleForecast } from '../../dev/samples/weather';
import { AFTERNOON, inTashkent, row, rowName, town, usedPhone } from '../support/storedRows';

import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';

const SAMARKAND = town('Samarkand');

/** The widest values: 111 °F in sure rain, AQI 120, CO 1250, extreme UV, and a badge with a date. */
function widestData(language) {
  const fetchedAt = AFTERNOON - DAY;
  const [forecast, air] = [sampleForecast, sampleAir].map((sample) => sample(SAMARKAND, fetchedAt));
  const downpour = { code: 80, rainChance: 100, rainMm: 0.9, gustKmh: 110 };
  forecast.hours.forEach((hour) => Object.assign(hour, downpour, { temp: 44, humidity: 100 }));
  forecast.days.forEach((day) => Object.assign(day, downpour, { min: 38, max: 44 }));
  air.hours.forEach((hour) =>
    Object.assign(hour, {
      aqi: 120,
      uv: 11,
      concentration: { ...hour.concentration, co: 1250 },
      subIndex: { ...hour.subIndex, o3: 120 },
    }),
  );
  return {
    ...usedPhone([SAMARKAND, town('Nukus')], fetchedAt, { language, unit: 'F' }),
    [rowName('forecast', SAMARKAND)]: row(forecast),
    [rowName('air', SAMARKAND)]: row(air),
  };
}

/** Yields the name of each screen once it is up. */
async function* walk(app, page, language) {
  const locale = TRANSLATIONS[language];
  await app.open({ 'sabo/settings': row({ language }) });
  await app.button(locale.location.use).click();
  await page.getByRole('alert').waitFor();
  yield 'first launch';

  await app.open(usedPhone([town('Nukus')], AFTERNOON, { language }), '/air');
  await app.card(locale.uv.title).waitFor();
  yield 'a dust front';
  await app.tab(locale.tabs.weather).click();
  await app.card(locale.weather.lastYear).waitFor();
  yield 'a dust storm, and last year';

  Object.assign(app, { isOffline: true, now: inTashkent('2026-10-14T21:12') });
  await app.open(widestData(language));
  await page.getByTestId('day').nth(1).click();
  yield 'Weather';
  await app.tab(locale.tabs.air).click();
  await app.card(locale.uv.title).waitFor();
  yield 'Air';
  await app.button(/^SO₂/).click();
  await page.getByRole('dialog').waitFor();
  yield 'a pollutant';
  await app.button(locale.common.close).click();
  await app.tab(locale.tabs.rates).click();
  await app.text('1 USD').waitFor();
  yield 'Rates';
  await app.text('1 USD').click();
  await page.getByRole('textbox').first().fill('12345678,99');
  await page.getByRole('textbox').first().press('9');
  yield 'a currency';

  await app.relaunch('/locations');
  await page.getByTestId('grip').first().waitFor();
  yield 'Locations';
  await app.button(locale.places.edit).click();
  yield 'editing the favourites';
  await app.button(locale.places.add).click();
  await page.getByTestId('place-option').first().waitFor();
  yield 'the towns';
  await app.tab(locale.search.world).click();
  await page.getByRole('searchbox').fill('Lisbon');
  await app.text(locale.search.failed).waitFor();
  yield 'a failed search';

  await app.relaunch('/settings');
  await app.button(locale.settings.clear).click();
  await page.getByRole('alert').waitFor();
  yield 'the question before clearing';
  // Longer than a double tap, and than the question takes to scroll into view.
  await page.waitForTimeout(600);
  await app.button(locale.settings.clearConfirm).click();
  await app.text(locale.settings.cleared).waitFor();
  yield 'Settings';
  await app.tab(locale.tabs.weather).click();
  await app.text(locale.status.nothingSaved).waitFor();
  yield 'nothing saved';
}

async function seriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

test.use({ viewport: { width: 320, height: 640 }, permissions: [], reducedMotion: 'reduce' });

for (const language of LANGUAGES) {
  for (const percent of [100, 200]) {
    test(`every screen is whole and accessible at 320 wide, in ${language}, with ${percent}% text`, async ({
      app,
      page,
    }) => {
      test.slow();
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Page.enable');
      await devtools.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });

      for await (const screen of walk(app, page, language)) {
        await page.evaluate('document.fonts.ready');
        await expect(page.locator('html')).toHaveCSS('font-size', `${(16 * percent) / 100}px`);
        expect.soft(await seriousViolations(page), screen).toEqual([]);
        expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
      }
    });
  }
}

test('under reduce-motion, a sheet that a link opens at launch does not slide', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    globalThis.sheetTransforms = new Set();
    requestAnimationFrame(function record() {
      const sheet = document.querySelector('[role=dialog]');
      if (sheet) globalThis.sheetTransforms.add(sheet.style.transform);
      requestAnimationFrame(record);
    });
  });
  await app.open(usedPhone([SAMARKAND]), '/locations');
  await app.button('Edit').click();
  expect(await page.evaluate('[...sheetTransforms]')).toEqual(['translateY(0px)']);
});
