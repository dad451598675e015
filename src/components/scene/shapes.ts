/** The drawing's own units. */
export const WIDTH = 390;
export const HEIGHT = 420;
export const GROUND = 372;

/** `count` values, `step` apart. */
export function steps(first: number, step: number, count: number): number[] {
  return Array.from({ length: count }, (_, position) => first + step * position);
}

export function box(x: number, half: number, top: number, bottom: number = GROUND): string {
  return `M${x - half} ${top}H${x + half}V${bottom}H${x - half}Z`;
}

export function arch(x: number, half: number, top: number, bottom: number = GROUND): string {
  const [left, right, shoulder, spring] = [
    x - half,
    x + half,
    top + half * 0.48,
    top + half * 1.24,
  ];
  return `M${left} ${bottom}V${spring}Q${left} ${shoulder} ${x} ${top}Q${right} ${shoulder} ${right} ${spring}V${bottom}Z`;
}

export function onion(x: number, half: number, base: number, height: number): string {
  const [belly, neck] = [base - height * 0.53, base - height * 0.8];
  return (
    `M${x - half} ${base}C${x - half * 1.47} ${belly} ${x - half * 0.57} ${neck} ${x} ${base - height}` +
    `C${x + half * 0.57} ${neck} ${x + half * 1.47} ${belly} ${x + half} ${base}Z`
  );
}

export function poplar(x: number, height: number): string {
  const [top, waist, foot] = [GROUND - height, GROUND - height * 0.6, GROUND - 6];
  return `M${x} ${top}C${x + 8} ${waist} ${x + 7} ${foot} ${x} ${GROUND}C${x - 7} ${foot} ${x - 8} ${waist} ${x} ${top}Z`;
}

export function spruce(x: number, height: number): string {
  const [top, waist] = [GROUND - height, GROUND - height * 0.58];
  const [bough, neck, foot] = [height * 0.17, height * 0.1, height * 0.26];
  return `M${x} ${top}L${x + bough} ${waist}H${x + neck}L${x + foot} ${GROUND}H${x - foot}L${x - neck} ${waist}H${x - bough}Z`;
}

/** One path with a mark at many spots of the sky: irregular, yet the same at every launch. */
export function scatter(count: number, depth: number, mark: string, seed: number = 0): string {
  const noise = (input: number): number => Math.abs(Math.sin(input * 12.9898) * 43758.5453) % 1;
  return Array.from({ length: count }, (_, spot) => {
    const x = ((spot + noise(spot + seed)) / count) * WIDTH;
    return `M${Math.round(x)} ${Math.round(noise(spot + seed + 0.5) * depth)}${mark}`;
  }).join('');
}
