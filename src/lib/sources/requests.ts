export { fetchAir } from './air';
export { fetchForecast } from './forecast';
export { fetchLastYear } from './lastYear';
export { searchPlaces } from './placeSearch';
export { fetchRates } from './rates';
