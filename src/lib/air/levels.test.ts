import { AIR_LEVELS, airLevel, gaugePosition } from './levels';

test.each([
  [0, 50, 'good'],
  [51, 100, 'moderate'],
  [101, 150, 'sensitive'],
  [151, 200, 'unhealthy'],
  [201, 300, 'veryUnhealthy'],
  [301, 1844, 'hazardous'],
])('an AQI of %d or %d is %s, with the marker inside that band', (lowest, highest, level) => {
  const band = AIR_LEVELS.indexOf(level);
  for (const aqi of [lowest, highest]) {
    expect(airLevel(aqi)).toBe(level);
    expect(gaugePosition(aqi) * 6).toBeGreaterThan(band);
    expect(gaugePosition(aqi) * 6).toBeLessThan(band + 1);
  }
});

test('a missing AQI has no level', () => {
  expect(airLevel(null)).toBeNull();
});
