// A moderator who knows no rules, and chooses among what the board shows.
import type { Control, ScreenSnapshot, FastDriver } from './fastDriver';

/** A whole number below `bound`. */
type Dice = (bound: number) => number;

const MOST_TAPS = 6000;

export const isOver = ({ heading }: ScreenSnapshot) => heading === 'Game Over';

export function nextTap(snapshot: ScreenSnapshot, dice: Dice): Control {
  const { controls, inSheet } = snapshot;
  const any = (among: Control[]) => (among.length > 0 ? among[dice(among.length)] : undefined);
  const oneIn = (odds: number, among: Control[]) => (dice(odds) === 0 ? any(among) : undefined);
  const within = (name: string, unless: RegExp) =>
    controls.filter(({ area, label }) => area === name && !unless.test(label));
  const named = (pattern: RegExp) => controls.filter(({ label }) => pattern.test(label));

  const tiles = within('Players', /, (dead|gone home|picked|barred)/);
  const choices = within('Choices', /, barred: /).filter(({ checked }) => !checked);
  const bigButtons = within('Next step', /^Undo$|discussion$/);
  const votes = named(/^(Accuse|Eliminate|Count votes)$/).filter(({ area }) => area === 'Step');
  const hands = [...named(/more hands?$/), ...within('Only for you', /^$/)];

  function choose() {
    if (inSheet) return any(named(/^End day$/)) ?? named(/^Close$/).at(-1);
    if (votes.length > 0) return oneIn(3, choices) ?? oneIn(5, votes) ?? any(bigButtons) ?? any(votes);
    if (hands.length > 0) return oneIn(4, bigButtons) ?? any(hands);
    if (bigButtons.length === 0) return any(named(/^End day$/)) ?? any(tiles) ?? any(choices);
    if (bigButtons[0]!.label !== 'No choice') return oneIn(4, choices) ?? any(bigButtons);
    return oneIn(8, bigButtons) ?? oneIn(2, choices) ?? any(tiles) ?? any(bigButtons);
  }

  const stuck = bigButtons.length === 0 && !inSheet ? oneIn(6, choices) : undefined;
  const choice = stuck ?? choose();
  if (!choice) throw new Error(`A dead end: ${JSON.stringify(snapshot)}`);
  return choice;
}

/** Plays the open game to its end. `visit` sees each snapshot, and returns a fresh one if it taps. */
export async function playToTheEnd(
  driver: FastDriver,
  dice: Dice,
  visit?: (snapshot: ScreenSnapshot) => Promise<ScreenSnapshot | void>,
) {
  let snapshot = await driver.look();
  for (let taps = 0; !isOver(snapshot); taps++) {
    if (taps === MOST_TAPS) throw new Error(`The game goes nowhere: ${JSON.stringify(snapshot)}`);
    snapshot = (await visit?.(snapshot)) ?? snapshot;
    snapshot = await driver.tap(nextTap(snapshot, dice));
  }
}
