export { fetchAir } from './air';
export { fetchForecast } from './forecast';
export { fetchPastDay } from './pastDay';
export { searchPlaces } from './placeSearch';
export { fetchRates } from './rates';
