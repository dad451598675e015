import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { sampleSearch } from '../../dev/samples/world';
import { storage } from '../support/storage';
import { AFTERNOON, someTowns, town, usedPhone, userRows, withCopies } from '../support/storedRows';

import { launch, requestCount, spokenBy, tap, temperature } from './phone';

test('the unit changes the screens with no request', async () => {
  await launch({ rows: usedPhone([town('Samarkand')]) });
  const before = requestCount();
  await tap('Settings');
  await tap('°F · mph');
  await tap('Weather');
  expect(temperature()).toBe('68°');
  expect(screen).toSay(/wind 7 mph$/);
  expect(requestCount()).toBe(before);
});

test('the language renames towns and currencies offline, and leaves a searched name alone', async () => {
  await launch({
    rows: usedPhone([town('Samarkand'), ...sampleSearch("Xi'an", 'en')]),
    online: false,
  });
  const before = requestCount();
  await tap('Settings');
  await tap('Русский');
  await tap('Курсы');
  expect(screen).toShow('Доллар США');
  await tap('Погода');
  await tap('Самарканд, сменить место');
  expect(spokenBy('favourite')[1]).toMatch(/^Xi'an/);
  await tap('Изменить');
  expect(screen).toSay("Удалить: Xi'an");
  expect(requestCount()).toBe(before);
});

test('clearing the cache empties three tabs for good, and keeps places and settings', async () => {
  const [places, settings] = [someTowns(3), { language: 'ru', unit: 'F', activePlaceId: 'id-1' }];
  async function expectEmptyTabs() {
    for (const tab of ['Погода', 'Воздух', 'Курсы']) {
      await tap(tab);
      expect(screen).toShow(/^Сохранённых данных пока нет/);
    }
  }

  await launch({ rows: withCopies(usedPhone(places, AFTERNOON, settings)), online: false });
  await tap('Настройки');
  await tap('Очистить кеш');
  await tap('Удалить');
  expect(screen).toShow(/удалены/);
  await expectEmptyTabs();
  await launch({ online: false });
  await expectEmptyTabs();
  expect(storage.rows).toEqual(withCopies(userRows(places, settings)));
});

test('clearing the cache asks first, and a no deletes nothing', async () => {
  const rows = withCopies(usedPhone([town('Samarkand')]));
  await launch({ rows, online: false, path: '/settings' });
  await tap('Clear cached data');
  expect(screen).toShow(/^Delete the saved weather/);
  await tap('Cancel');
  expect(screen).not.toShow(/^Delete/);
  expect(storage.rows).toEqual(rows);
});

test('About links each source', async () => {
  await launch({ rows: userRows([]), path: '/settings' });
  expect(screen.getAllByRole('link')).toHaveLength(7);
  await tap('GeoNames');
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.geonames.org/');
});
