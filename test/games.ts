import { inWords } from '../scripts/inWords';
import { readScenario } from '../scripts/scenario/format';
import { Moderator } from '../scripts/scenario/moderator';
import { playPhase } from '../scripts/scenario/phase';
import { PLAYED_AT, tableSetup } from '../scripts/tableSetup';
import { forecast, logFor, play, startGame, viewFor } from '../src/engine';
import { DEFAULT_HOUSE_RULES } from '../src/engine/game/record';

const NAMES = ['Ann', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal', 'Ida', 'Jo', 'Kit', 'Lea'];

class TestGame extends Moderator {
  night(night = {}) {
    return this.phase({ night });
  }

  day(day = {}) {
    return this.phase({ day });
  }

  phase(plan) {
    playPhase(this, readScenario({ name: '', seats: {}, play: [plan] }).play[0]);
    return this;
  }

  /** Makes no choice until the prompt of this role, or of this kind. */
  upTo(wanted) {
    while (this.prompt.role?.id !== wanted && this.prompt.kind !== wanted) this.answer();
    return this;
  }

  pick(...names) {
    this.answer(undefined, ...names);
    return this;
  }

  /** The board with secrets hidden. */
  get tableBoard() {
    return inWords(viewFor(this.game, 'table'));
  }

  log(viewer = 'moderator') {
    return inWords(logFor(this.game, viewer));
  }

  forecast(command) {
    return inWords(forecast(this.game, command));
  }

  refusalOf(command) {
    return inWords(play(this.game, command, PLAYED_AT).refusal);
  }

  get secrets() {
    return this.prompt.notes.map(({ text, outcome }) => [text, outcome].filter(Boolean).join(' '));
  }

  get out() {
    return this.board.tiles.filter(({ life }) => life !== 'alive').map(({ name }) => name);
  }
}

/** Ann, Bo, Cy… hold these roles, and Villagers fill the table. */
export function gameOf(roles, { players = 8, rules = {}, ...changes } = {}) {
  const held = roles.split(' ');
  const roleIds = Array.from({ length: players }, (_, seat) => held[seat] ?? 'villager');
  return new TestGame(
    startGame(tableSetup(roleIds, { rules: { ...DEFAULT_HOUSE_RULES, ...rules }, ...changes }, NAMES)),
  );
}
