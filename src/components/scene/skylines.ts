import type { Skyline } from '@/lib/places/skyline';

import {
  arcades,
  blocks,
  domes,
  houses,
  minarets,
  portals,
  trees,
  turrets,
  WINDOWS,
  type Layer,
} from './parts';
import { arch, box, spruce, steps } from './shapes';

const HILLS: Layer[] = [
  { ink: 'far', d: 'M0 318l34-20 26 12 42-28 44 30 40-14 50 18 52-34 38 26 28-12 36 20V373H0Z' },
  { ink: 'near', d: 'M0 342q60-22 120-6t130-2t140 2V373H0Z' },
];

const STEPPE: Layer[] = [
  { ink: 'far', d: 'M0 334q70-14 150-4t240-6V373H0Z' },
  { ink: 'near', d: 'M0 346q110-12 200-2t190-4V373H0Z' },
];

const RIDGE = 'M0 292l36-44 30 34 22-12 46 42 44-22 36 20 44-22 28 12 52-56 52 58V373H0Z';

const PEAKS: Layer[] = [
  { ink: 'far', d: RIDGE },
  // At night the ridge is as dark as the sky, and its caps would float.
  { ink: 'snow', opacity: 0.1, d: RIDGE },
  {
    ink: 'snow',
    opacity: 0.75,
    d: 'M36 248l20 23-11-4-7 9-8-10-13 5ZM338 244l28 31-13-5-9 13-9-14-12 8-10-6ZM178 290l18 10-11 1-6 5-6-6-13-1Z',
  },
  { ink: 'near', d: 'M0 328l50-26 60 36 60-12 70 14 70-30 80 28V373H0Z' },
];

const TV_TOWER: Layer[] = [
  { ink: 'wall', line: 3, d: 'M32 372L52 322L72 372' },
  {
    ink: 'wall',
    d: 'M49 372V262l2.5-52l.5-20l.5 20l2.5 52V372ZM43 294h18l3 7l-3 9l-6 4h-6l-6-4l-3-9ZM47 244h10l1.5 4l-3 6h-7l-3-6Z',
  },
  { ink: 'niche', d: box(52, 11, 299, 303) },
  { ink: 'dome', d: box(52, 6, 246.5, 249) + box(52, 9, 306, 308) },
];

function chorsuBazaar(): Layer[] {
  return [
    { ink: 'dome', d: 'M122 352C128 296 232 296 238 352Z' },
    {
      ink: 'tile',
      line: 1,
      opacity: 0.7,
      d: 'M142 352Q150 322 180 310Q210 322 218 352M167 352Q168 326 180 310Q192 326 193 352M132 330Q180 322 228 330M125 342Q180 335 235 342',
    },
    { ink: 'wall', d: box(180, 7, 306, 311) + box(180, 62, 350) },
    {
      ink: 'niche',
      d: steps(127.5, 15, 8)
        .map((x) => arch(x, 5, 354))
        .join(''),
    },
  ];
}

function hotelUzbekistan(): Layer[] {
  return [
    { ink: 'wall', d: 'M256 372V302q39 8 78 0V372Z' },
    {
      ...WINDOWS,
      d: steps(312, 6, 9)
        .map((y) => `M260 ${y}q35 6 70 0`)
        .join(''),
    },
  ];
}

function kalyanMinaret(): Layer[] {
  return [
    ...minarets({
      at: [195],
      top: 286,
      taper: [12, 7],
      bands: [
        ['shade', 3, steps(300, 13, 5)],
        ['dome', 3.4, [288.6]],
      ],
    }),
    { ink: 'wall', d: 'M188 286.5l-3-4.5v-10l-2-5h9l3-7l3 7h9l-2 5v10l-3 4.5Z' },
    {
      ink: 'niche',
      d: steps(189, 6, 3)
        .map((x) => arch(x, 2, 273, 281))
        .join(''),
    },
  ];
}

function khivaTowersAndWalls(): Layer[] {
  const bastions = (shape: (x: number) => string): string => [200, 284, 366].map(shape).join('');
  return [
    ...minarets({
      at: [318],
      top: 272,
      taper: [9, 3.5],
      bands: [
        ['dome', 6, steps(280, 25, 3)],
        ['tile', 6, steps(292.5, 25, 2)],
      ],
    }),
    ...minarets({
      at: [150],
      top: 300,
      taper: [24, 18],
      ink: 'dome',
      bands: [
        ['tile', 7, [304, 327, 343]],
        ['wall', 3, [300, 313, 321.5, 339, 357]],
      ],
    }),
    { ink: 'dome', d: 'M314 266q0-5 4-9q4 4 4 9Z' },
    { ink: 'wall', d: `M314.5 272.5l-1.5-6.5h10l-1.5 6.5Z${box(285, 105, 346)}` },
    { ink: 'wall', line: 5, dashes: '5 3', d: 'M180 344h210' },
    { ink: 'shade', d: bastions((x) => `M${x - 15} 372l6-35v-4h4v4h3v-4h4v4h3v-4h4v4l6 35Z`) },
    { ink: 'niche', d: bastions((x) => arch(x, 2, 343, 351)) },
  ];
}

/** Each is drawn from back to front. */
export const SKYLINES: Record<Skyline, () => Layer[]> = {
  tashkent: () => [
    ...HILLS,
    ...blocks('shade', [2, 24, 332], [82, 29, 326], [366, 24, 308]),
    ...blocks('tile', [344, 19, 276]),
    ...TV_TOWER,
    ...chorsuBazaar(),
    ...hotelUzbekistan(),
    trees({ 78: 30, 114: 28, 248: 34, 339: 28 }),
  ],
  samarkand: () => [
    ...HILLS,
    trees({ 90: 34, 99: 26, 291: 26, 300: 34 }),
    ...domes([143, 15, 322], [247, 15, 322], [22, 11.4, 334], [368, 11.4, 334]),
    ...arcades([139, 4], [251, 4], [19, 3], [371, 3]),
    ...turrets([110, 280], 300),
    ...portals([58, 22, 314], [332, 22, 314], [195, 33, 290]),
  ],
  bukhara: () => [
    ...STEPPE,
    ...domes([52, 19.4, 318], [246, 13.2, 324], [354, 13.2, 324]),
    ...arcades([49, 8], [161, 2], [249, 4], [359, 5]),
    ...portals([122, 27, 304], [300, 29, 296]),
    ...kalyanMinaret(),
    trees({ 215: 24 }),
  ],
  khiva: () => [
    ...STEPPE,
    ...portals([78, 26, 306]),
    ...arcades([33, 3], [117, 2]),
    ...domes([246, 16.7, 322]),
    ...khivaTowersAndWalls(),
    trees({ 6: 30 }),
  ],
  valley: () => [
    ...HILLS,
    ...domes([195, 13.2, 334]),
    ...portals([195, 17, 336]),
    ...turrets([228], 318),
    ...houses([52.5, 22.5, 346], [134.5, 22.5, 344], [284.5, 22.5, 344], [357.5, 17.5, 347]),
    trees({ 10: 48, 21: 38, 86: 54, 99: 42, 167: 36, 247: 40, 317: 56, 329: 42, 384: 44 }),
  ],
  mountains: () => [
    ...PEAKS,
    ...houses([192.5, 22.5, 346]),
    trees({ 14: 46, 36: 58, 58: 40, 130: 34, 150: 44, 240: 38, 316: 42, 340: 60, 366: 46 }, spruce),
  ],
  plain: () => [
    ...STEPPE,
    ...houses([70.5, 22.5, 346], [167.5, 17.5, 347], [218.5, 22.5, 343], [323.5, 17.5, 347]),
    trees({ 22: 46, 34: 36, 108: 50, 121: 38, 260: 42, 273: 54, 356: 40, 369: 50 }),
  ],
  abroad: () => [
    ...STEPPE,
    ...blocks('shade', [8, 34, 338], [98, 39, 332], [169, 44, 339], [272, 24, 304], [356, 34, 325]),
    ...blocks('wall', [46, 29, 318], [141, 24, 310], [234, 34, 324], [300, 39, 332]),
    trees({ 86: 32, 223: 34, 347: 28 }),
  ],
};
