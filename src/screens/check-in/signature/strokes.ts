/** The coordinate space of a signature, whatever the pad's size on screen. */
export const PAD_SIZE = { width: 360, height: 170 };

/** A drawing with less ink than this, in pad units, is an accidental touch. */
const MIN_SIGNATURE_LENGTH = 20;

export interface Point {
  x: number;
  y: number;
}

export interface Stroke {
  /** SVG path data. */
  path: string;
  length: number;
}

/** Smooths `points` with quadratic curves between their midpoints. A single point becomes a dot. */
export function buildStroke(points: Point[]): Stroke {
  let path = '';
  let length = 0;
  points.forEach((point, index) => {
    const next = points[index + 1] ?? point;
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    if (index === 0) {
      path += `M${formatPoint(point)}`;
    }
    path += `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
    length += Math.hypot(next.x - point.x, next.y - point.y);
  });
  return { path, length };
}

export function isSignature(strokes: Stroke[]): boolean {
  const totalLength = strokes.reduce((sum, { length }) => sum + length, 0);
  return totalLength >= MIN_SIGNATURE_LENGTH;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}
