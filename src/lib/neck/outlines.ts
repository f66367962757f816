/** SVG path commands for a figure centred wherever the pen is. */

/** Each point of a pointed figure, against its height. */
export const POINT = 0.3;

export function boxAroundPen(width: number, height: number, corner: number): string {
  const [across, down] = [width - 2 * corner, height - 2 * corner];
  const turn = (dx: number, dy: number) => `a${corner} ${corner} 0 0 1 ${dx * corner} ${dy * corner}`;
  return `m${-across / 2} ${-height / 2}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

/** A box with a point at either side. */
export function pointsAroundPen(width: number, height: number, point = Math.round(POINT * height)): string {
  const [across, half] = [width - 2 * point, height / 2];
  return `m${-across / 2} ${-half}h${across}l${point} ${half}l${-point} ${half}h${-across}l${-point} ${-half}z`;
}
