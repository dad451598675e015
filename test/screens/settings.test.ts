import { Linking } from 'react-native';

import { sampleSearch } from '../../dev/samples/world';
import { storage } from '../support/storage';
import { AFTERNOON, someTowns, town, usedPhone, userRows } from '../support/storedRows';

import { launch, says, shows, sources, spokenBy, tap, temperature } from './phone';

const requestCount = () =>
  ['forecast', 'air', 'lastYear', 'rates'].flatMap((name) => sources[name].mock.calls).length;

test('the unit changes the screens with no request', async () => {
  await launch({ rows: usedPhone([town('Samarkand')]) });
  const before = requestCount();
  await tap('Settings');
  await tap('°F · mph');
  await tap('Weather');
  expect([temperature(), says('Wind 7 mph'), requestCount()]).toEqual(['68°', true, before]);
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
  expect(shows('Доллар США')).toBe(true);
  await tap('Погода');
  await tap('Самарканд, сменить место');
  expect(spokenBy('favourite')[1]).toMatch(/^Xi'an/);
  await tap('Изменить');
  expect([says("Удалить: Xi'an"), requestCount()]).toEqual([true, before]);
});

test('clearing the cache empties three tabs for good, and keeps places and settings', async () => {
  const [places, settings] = [someTowns(3), { language: 'ru', unit: 'F', activePlaceId: 'id-1' }];
  async function expectEmptyTabs() {
    for (const tab of ['Погода', 'Воздух', 'Курсы']) {
      await tap(tab);
      expect(shows(/^Сохранённых данных пока нет/)).toBe(true);
    }
  }

  await launch({ rows: usedPhone(places, AFTERNOON, settings), online: false });
  await tap('Настройки');
  await tap('Очистить кеш');
  expect(shows(/удалены/)).toBe(true);
  await expectEmptyTabs();
  await launch({ online: false });
  await expectEmptyTabs();
  expect(storage.rows).toEqual(userRows(places, settings));
});

test('About links each source', async () => {
  await launch({ rows: userRows([]), path: '/settings' });
  await tap(/^GeoNames, .*CC BY 4.0/);
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.geonames.org/');
});
