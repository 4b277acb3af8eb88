// Each stands on the origin, and rises towards negative y.
import { box, mirrored, outline, placed, type Outline, type Point } from './outlines';

export interface Building {
  /** Its whole silhouette. */
  roofs: Outline[];
  /** The faces that catch the light. */
  walls: Outline[];
  windows: Outline[];
}

const PANES = [box(-3, -3.5, 2.5, 3), box(0.5, -3.5, 2.5, 3), box(-3, 0.5, 2.5, 3), box(0.5, 0.5, 2.5, 3)];

function paned(...places: Point[]): Outline[] {
  return places.flatMap((place) => PANES.map((pane) => placed(pane, place)));
}

function arch(place: Point, half: number, height: number): Outline {
  return placed(mirrored(half * 0.4, -height, half, half * 0.8 - height, half, 0), place);
}

function chimney(x: number, top: number): Outline[] {
  return [box(x - 2.5, top, 5, 24), box(x - 3.5, top, 7, 2)];
}

/** A gable to the street, under a steep roof that flares at the eaves. */
export function gabled(half: number, eaves: number): Building {
  const rise = half * 1.65;
  const [knee, peak] = [-eaves - rise * 0.35, -eaves - rise];
  return {
    roofs: [
      mirrored(
        0,
        peak - 7,
        half * 0.55 + 4.5,
        knee - 1.5,
        half + 6,
        -eaves,
        half + 4,
        2.5 - eaves,
        half + 1,
        1 - eaves,
        half + 1,
        20,
      ),
      ...chimney(half * 0.6, peak + 1),
    ],
    walls: [mirrored(0, peak, half * 0.55, knee, half, -eaves, half, 20)],
    windows: [arch([0, knee + 4], 2.5, 7), ...paned([-half * 0.45, 8 - eaves], [half * 0.45, 8 - eaves])],
  };
}

/** Seen from a corner: a gable, and the long side of its roof. */
export function cottage(length: number, eaves: number): Building {
  const ridge = -eaves - 19;
  return {
    roofs: [
      outline(
        -17,
        1 - eaves,
        0,
        ridge - 3,
        length / 2,
        ridge - 1,
        length - 5,
        ridge - 2,
        length + 8,
        2 - eaves,
        length + 4,
        2 - eaves,
        length + 4,
        20,
        -13,
        20,
        -13,
        1 - eaves,
      ),
      ...chimney(length * 0.6, ridge - 9),
    ],
    walls: [mirrored(0, ridge + 3, 12, -eaves, 12, 20), box(14, 3 - eaves, length - 11, eaves + 17)],
    windows: [...paned([0, 2 - eaves]), arch([length / 2 + 8, 13 - eaves], 2.5, 7)],
  };
}

export const STEEPLE: Building = {
  roofs: [
    mirrored(0.5, -146, 0.5, -132, 4, -108, 8, -92, 14, -82, 11, -81, 11, -58, 14, -55, 13, -53, 13, 20),
    outline(-7, -141, 3, -141, 3, -143, 8, -140.5, 3, -138, 3, -140, -7, -140),
    outline(10, -50, 44, -49, 56, -25, 52, -25, 52, 20, 10, 20),
  ],
  walls: [box(-9.5, -80, 19, 22), box(-11.5, -53, 23, 73), box(14, -24, 37, 44)],
  windows: [
    placed(mirrored(1.5, -5.5, 4, -4, 5.5, -1.5, 5.5, 1.5, 4, 4, 1.5, 5.5), [0, -69]),
    arch([0, -32], 3, 13),
    ...[23, 33, 43].map((x) => arch([x, -9], 2, 10)),
  ],
};

export const WINDMILL: Outline[] = [
  mirrored(0, -40, 5, -36, 6, -31, 5, -31, 9, 6),
  ...[24, 114, 204, 294].map((degrees) =>
    placed(outline(-0.7, 0, -0.7, -27, 6, -27, 5, -8, 0.7, -7, 0.7, 0), [0, -33], degrees),
  ),
];

export function pine(height: number, tiers: number): Outline {
  const boughs = Array.from({ length: tiers }, (_, tier) => {
    const down = (tier + 1) / tiers;
    const [reach, y] = [height * (0.04 + 0.2 * down), height * (0.88 * down - 1)];
    return [reach, y, tier === tiers - 1 ? height * 0.025 : reach * 0.48, y - height * 0.02];
  });
  return mirrored(0, -height, ...boughs.flat(), height * 0.025, 6);
}
