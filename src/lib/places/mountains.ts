import type { BundledTown } from './types';

/** Passes and resorts, whose weather no town's tells. docs/data-sources.md credits the points. */
// prettier-ignore
export const MOUNTAIN_PLACES: readonly BundledTown[] = [
  { id: 'kamchik', regionCode: 'UZ-NG', nameUz: 'Qamchiq dovoni', nameRu: 'Перевал Камчик', nameEn: 'Kamchik Pass', lat: 41.096, lon: 70.52, elevation: 2268 },
  { id: 'takhtakaracha', regionCode: 'UZ-QA', nameUz: 'Taxtaqoracha dovoni', nameRu: 'Перевал Тахтакарача', nameEn: 'Takhtakaracha Pass', lat: 39.286, lon: 66.941, elevation: 1680 },
  { id: 'chimgan', regionCode: 'UZ-TO', nameUz: 'Chimyon', nameRu: 'Чимган', nameEn: 'Chimgan', lat: 41.544, lon: 70.016, elevation: 1600 },
  { id: 'amirsoy', regionCode: 'UZ-TO', nameUz: 'Amirsoy', nameRu: 'Амирсой', nameEn: 'Amirsoy', lat: 41.487, lon: 69.942, elevation: 1600 },
  { id: 'beldersay', regionCode: 'UZ-TO', nameUz: 'Beldersoy', nameRu: 'Бельдерсай', nameEn: 'Beldersay', lat: 41.502, lon: 69.977, elevation: 1550 },
  { id: 'charvak', regionCode: 'UZ-TO', nameUz: 'Chorvoq', nameRu: 'Чарвак', nameEn: 'Charvak', lat: 41.64, lon: 70.03 },
];
