export type Point = [x: number, y: number];
export type Outline = Point[];

/** The same number from 0 to 1 for the same seed. */
export function scatter(seed: number): number {
  return Math.abs(Math.sin(seed * 127.1) * 43758.5453) % 1;
}

export function steps(from: number, to: number, step: number): number[] {
  return Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => from + index * step);
}

/** From x, y, x, y… */
export function outline(...numbers: number[]): Outline {
  return steps(0, numbers.length - 2, 2).map((at) => numbers.slice(at, at + 2) as Point);
}

/** From its right half. */
export function mirrored(...numbers: number[]): Outline {
  const half = outline(...numbers);
  return [...half, ...half.map(([x, y]): Point => [-x, y]).reverse()];
}

export function box(x: number, y: number, width: number, height: number): Outline {
  return outline(x, y, x + width, y, x + width, y + height, x, y + height);
}

export function placed(shape: Outline, [left, top]: Point, degrees = 0): Outline {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return shape.map(([x, y]) => [left + x * cos - y * sin, top + x * sin + y * cos]);
}

/** Outlines that run opposite ways would cut holes where they overlap. */
function clockwise(shape: Outline): Outline {
  const area = shape.reduce((sum, [x, y], index) => {
    const [lastX, lastY] = shape.at(index - 1)!;
    return sum + lastX * y - x * lastY;
  }, 0);
  return area < 0 ? [...shape].reverse() : shape;
}

/** One SVG path, to the nearest `grain`. */
export function pathOf(shapes: Outline[], grain = 0.5): string {
  const written = (point: Point): string => point.map((value) => Math.round(value / grain) * grain).join(' ');
  return shapes.map((shape) => `M${[...new Set(clockwise(shape).map(written))].join(' ')}Z`).join('');
}
