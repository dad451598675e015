export const colors = {
  ground: '#130d09',
  bar: '#1a120d',
  card: '#211711',
  raised: '#2e221a',
  hairline: 'rgba(255,255,255,0.07)',
  track: 'rgba(255,255,255,0.12)',
  glass: 'rgba(19,13,9,0.66)',
  glassEdge: 'rgba(255,255,255,0.16)',
  scrim: 'rgba(0,0,0,0.66)',
  clear: 'transparent',

  text: '#f4ece0',
  muted: '#b3a48f',
  faint: '#8f816e',
  white: '#ffffff',
  accent: '#4fd1c5',
  up: '#5fd68a',
  down: '#ff8a80',
  rain: '#7cc4ff',
  offline: '#ffd08a',
  danger: '#c62828',

  sun: '#ffc53d',
  moon: '#fff3c4',
  cloud: '#e6ebf0',
  darkCloud: '#b9c4cf',
  heavyCloud: '#8d9bab',
  ice: '#c9b8ff',
  dust: '#e8bd7e',
  frost: '#7cc4ff',
  heat: '#ff8a80',
  gust: '#ffd08a',
} as const;

export type ColorName = keyof typeof colors;

export interface Swatch {
  fill: string;
  /** The text that reads on the fill. */
  ink: ColorName;
  outline: string;
}

function swatch(fill: string, ink: ColorName, outline: string = fill): Swatch {
  return { fill, ink, outline };
}

export const swatches = {
  green: swatch('#3ecf6e', 'ground'),
  yellow: swatch('#f7d338', 'ground'),
  orange: swatch('#ff8c1a', 'ground'),
  red: swatch('#d92d2d', 'white'),
  purple: swatch('#a349ad', 'white'),
  // Maroon barely shows on a card, and the worst level must not be the hardest to see.
  maroon: swatch('#7e0023', 'white', '#f0b9c4'),
  grey: swatch('#574d44', 'text'),
} as const;

/** The range bars' colours over −100 to 100 °C: a location of 0.5 is 0 °C, and 0.6 is 20 °C. */
export const temperatureRamp = {
  min: -100,
  max: 100,
  colors: ['#a9a4ff', '#6cb8ff', '#4fd1c5', '#f2d264', '#ff9f43', '#ff6152'],
  locations: [0.42, 0.51, 0.56, 0.6, 0.64, 0.7],
} as const;

export const space = { xxs: 2, xs: 4, sm: 8, gap: 10, edge: 12, card: 14, lg: 20, xl: 28 } as const;

export const radius = { bar: 4, tile: 12, button: 14, card: 16, sheet: 24, round: 999 } as const;

export const size = { touch: 48, row: 52, column: 480 } as const;
