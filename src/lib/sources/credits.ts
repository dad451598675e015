export const CREDIT_LINKS = {
  openMeteo: 'https://open-meteo.com/',
  cams: 'https://atmosphere.copernicus.eu/',
  bank: 'https://cbu.uz/',
  geoNames: 'https://www.geonames.org/',
  simpleMaps: 'https://simplemaps.com/data/world-cities',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  licence: 'https://creativecommons.org/licenses/by/4.0/',
} as const;

export type Credited = keyof typeof CREDIT_LINKS;
