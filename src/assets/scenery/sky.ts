/** For a moon of radius 100 around the origin. */
export const CRATERS = [
  [-52, -38, 17],
  [-22, -68, 8],
  [-74, 4, 8],
  [-38, 2, 5],
  [68, -22, 12],
  [74, 22, 6],
  [-52, 26, 4],
  [56, -56, 4],
]
  .map(([x, y, r = 0]) => `M${x} ${y}m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`)
  .join('');

/** The path of a four-pointed star. */
export function sparkle(x: number, y: number, r: number): string {
  const toward = `Q${x} ${y}`;
  return `M${x} ${y - r}${toward} ${x + r} ${y}${toward} ${x} ${y + r}${toward} ${x - r} ${y}${toward} ${x} ${y - r}`;
}
