// A part takes all its copies at once and gives one path per colour, which keeps a skyline light.
import { arch, box, GROUND, onion, poplar, steps } from './shapes';

export type Ink = 'far' | 'near' | 'wall' | 'shade' | 'niche' | 'dome' | 'tile' | 'dark' | 'snow';

export interface Layer {
  ink: Ink;
  d: string;
  opacity?: number;
  /** Strokes the path at this width, in place of filling it. */
  line?: number;
  dashes?: string;
}

type Paint = Omit<Layer, 'd'>;

export const WINDOWS: Paint = { ink: 'niche', line: 3, dashes: '3 2' };

function layer<Copy extends number[]>(
  paint: Ink | Paint,
  copies: Copy[],
  shape: (...copy: Copy) => string,
): Layer {
  const d = copies.map((copy) => shape(...copy)).join('');
  return typeof paint === 'string' ? { ink: paint, d } : { ...paint, d };
}

type Building = [x: number, half: number, top: number];

export function portals(...copies: Building[]): Layer[] {
  return [
    layer('wall', copies, (x, half, top) => box(x, half, top)),
    layer(
      'tile',
      copies,
      (x, half, top) =>
        box(x, half - 4, top + 4, top + 11) +
        box(x - half + 5.5, 1.5, top + 4) +
        box(x + half - 5.5, 1.5, top + 4),
    ),
    layer('shade', copies, (x, half, top) => arch(x, half * 0.64, top + 15)),
    layer('niche', copies, (x, half, top) => arch(x, half * 0.52, top + 20)),
  ];
}

/** `top` is that of the drum, on which the dome stands. */
export function domes(...copies: Building[]): Layer[] {
  return [
    layer('shade', copies, (x, half, top) => box(x, half - 0.4, top)),
    layer('tile', copies, (x, half, top) => box(x, half - 0.4, top + 2, top + 7)),
    layer('dome', copies, (x, half, top) => onion(x, half, top, half * 1.7)),
    layer({ ink: 'tile', line: 0.8, opacity: 0.55 }, copies, (x, half, top) =>
      [0.62, 0.24].map((share) => onion(x, half * share, top, half * 1.7)).join(''),
    ),
  ];
}

/** Two storeys of niches. */
export function arcades(...copies: [x: number, bays: number][]): Layer[] {
  return [
    layer('wall', copies, (x, bays) => box(x, 6 * bays + 1, 338)),
    layer('niche', copies, (x, bays) =>
      steps(x - 6 * (bays - 1), 12, bays)
        .map((bay) => arch(bay, 3.5, 342, 353) + arch(bay, 3.5, 358))
        .join(''),
    ),
  ];
}

interface Minarets {
  at: number[];
  top: number;
  /** Half the width at the ground, and at the top. */
  taper: [foot: number, neck: number];
  ink?: Ink;
  /** The top of each band. */
  bands: [ink: Ink, thickness: number, tops: number[]][];
}

export function minarets({ at, top, taper: [foot, neck], ink = 'wall', bands }: Minarets): Layer[] {
  const half = (y: number): number => neck + ((foot - neck) * (y - top)) / (GROUND - top);
  // `left` is where the slice starts across the tower, from −1 to 1.
  const slice = (upper: number, lower: number, left: number = -1): string =>
    at
      .map(
        (x) =>
          `M${x + left * half(upper)} ${upper}H${x + half(upper)}L${x + half(lower)} ${lower}H${x + left * half(lower)}Z`,
      )
      .join('');
  return [
    { ink, d: slice(top, GROUND) },
    ...bands.map(([band, thickness, tops]) => ({
      ink: band,
      d: tops.map((y) => slice(y, y + thickness)).join(''),
    })),
    { ink: 'dark', opacity: 0.2, d: slice(top, GROUND, 0.35) },
  ];
}

/** A slim minaret with a flared top. */
export function turrets(at: number[], top: number): Layer[] {
  return [
    ...minarets({
      at,
      top,
      taper: [5.5, 3.5],
      bands: [['tile', 3, steps(top + 6, (GROUND - top) * 0.24, 3)]],
    }),
    { ink: 'wall', d: at.map((x) => `M${x - 6} ${top - 7}h12l-2.5 7.5h-7Z`).join('') },
  ];
}

export function houses(...copies: Building[]): Layer[] {
  return [
    layer('wall', copies, (x, half, top) => box(x, half, top)),
    layer('shade', copies, (x, half, top) => `M${x - half - 3} ${top}l8-10H${x + half - 5}l8 10Z`),
    layer(
      { ink: 'niche', line: 7, dashes: '5 5' },
      copies,
      (x, half, top) => `M${x - half + 5} ${top + 8}H${x + half - 5}`,
    ),
  ];
}

export function blocks(ink: Ink, ...copies: [left: number, width: number, top: number][]): Layer[] {
  return [
    layer(ink, copies, (left, width, top) => box(left + width / 2, width / 2, top)),
    layer(WINDOWS, copies, (left, width, top) =>
      steps(top + 6, 7, Math.floor((GROUND - top - 4) / 7))
        .map((y) => `M${left + 3} ${y}h${width - 6}`)
        .join(''),
    ),
  ];
}

/** `heights` gives each tree's height by its position. */
export function trees(heights: Record<number, number>, shape: typeof poplar = poplar): Layer {
  return {
    ink: 'dark',
    opacity: 0.6,
    d: Object.entries(heights)
      .map(([x, height]) => shape(Number(x), height))
      .join(''),
  };
}
