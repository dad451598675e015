export interface SkyPalette {
  /** From the top of the screen down to the horizon. */
  sky: readonly [string, string, string];
  far: string;
  near: string;
  wall: string;
  shade: string;
  niche: string;
  dome: string;
  tile: string;
  sun?: { x: number; y: number; color: string };
  moon?: boolean;
  clouds?: string;
  fall?: 'rain' | 'snow';
}

const dark = {
  sky: ['#050818', '#0f1a3f', '#26386b'],
  far: '#1b2850',
  near: '#131c3c',
  wall: '#7a5a36',
  shade: '#513a24',
  niche: '#f2b65a',
  dome: '#1f8f96',
  tile: '#1b4560',
} as const;

const darkAndCloudy = { ...dark, clouds: '#5a6a96' } as const;

export const skies = {
  day: {
    sky: ['#0f4c94', '#2372b8', '#a5d3e8'],
    far: '#7fa9cb',
    near: '#5f8bb0',
    wall: '#d9ad74',
    shade: '#b2834e',
    niche: '#17406b',
    dome: '#2fc4c0',
    tile: '#1e7fa8',
    sun: { x: 338, y: 150, color: '#fff3c4' },
  },
  dawn: {
    sky: ['#232a5c', '#7a4a80', '#f7b27a'],
    far: '#a8708a',
    near: '#7a5276',
    wall: '#c98f6b',
    shade: '#96624f',
    niche: '#33284f',
    dome: '#3aa9ae',
    tile: '#3a6690',
    sun: { x: 352, y: 268, color: '#ffe2a8' },
  },
  dusk: {
    sky: ['#1c1740', '#7a2f55', '#f58a3c'],
    far: '#8f4450',
    near: '#5e2c44',
    wall: '#a8603f',
    shade: '#763f30',
    niche: '#2a1630',
    dome: '#2c8a92',
    tile: '#33486b',
    sun: { x: 40, y: 276, color: '#ffc470' },
  },
  cloud: {
    sky: ['#34465a', '#566a7e', '#a9b6c0'],
    far: '#8393a3',
    near: '#687a8c',
    wall: '#b39a78',
    shade: '#8c7558',
    niche: '#27394c',
    dome: '#3f9fa2',
    tile: '#386a84',
    clouds: '#c9d2da',
  },
  rain: {
    sky: ['#1a2430', '#33465a', '#66798a'],
    far: '#4e6072',
    near: '#3c4c5d',
    wall: '#82725c',
    shade: '#615341',
    niche: '#1a2632',
    dome: '#2f8388',
    tile: '#2b5266',
    clouds: '#8494a3',
    fall: 'rain',
  },
  snow: {
    sky: ['#35476a', '#586e92', '#cdd8e6'],
    far: '#b4c2d6',
    near: '#93a5bf',
    wall: '#ae9a82',
    shade: '#877562',
    niche: '#2b3b58',
    dome: '#7fd0d2',
    tile: '#48749a',
    clouds: '#dfe6ef',
    fall: 'snow',
  },
  fog: {
    sky: ['#4d4842', '#70685e', '#bdb2a0'],
    far: '#aaa090',
    near: '#9b9080',
    wall: '#948671',
    shade: '#857864',
    niche: '#6b6458',
    dome: '#7c9c94',
    tile: '#7a8580',
  },
  dust: {
    sky: ['#5a3a1c', '#8a5c2c', '#dcae6e'],
    far: '#c99a5e',
    near: '#b98a52',
    wall: '#b08450',
    shade: '#9a7042',
    niche: '#74502e',
    dome: '#8f9c7c',
    tile: '#8a7f60',
    sun: { x: 338, y: 150, color: '#e8c58c' },
  },
  smog: {
    sky: ['#3f3f46', '#69635f', '#b5a592'],
    far: '#a69887',
    near: '#998b7b',
    wall: '#94836c',
    shade: '#82725f',
    niche: '#5f574f',
    dome: '#74958f',
    tile: '#727c7c',
    sun: { x: 338, y: 150, color: '#d9b99a' },
  },
  night: { ...dark, moon: true },
  nightCloud: darkAndCloudy,
  nightRain: { ...darkAndCloudy, fall: 'rain' },
  nightSnow: { ...darkAndCloudy, fall: 'snow' },
} as const satisfies Record<string, SkyPalette>;
