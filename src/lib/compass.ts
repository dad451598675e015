const POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export type CompassPoint = (typeof POINTS)[number];

/** From degrees clockwise from north, between −360 and 360. */
export function compassPoint(degrees: number): CompassPoint {
  return POINTS.at(Math.round(degrees / 45) % POINTS.length) ?? 'n';
}
