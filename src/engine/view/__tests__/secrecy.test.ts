// Two games of one deck that differ only in secrets. GAMES=3000 plays more pairs.
import { dealt, randomRules } from '../../../../scripts/playtest/deal';
import { PLAYED_AT } from '../../../../scripts/tableSetup';
import { logFor, play, startGame, viewFor } from '../..';
import { BUNDLED_ROLES, ROLES } from '../../../data/catalog';
import { startProblem } from '../../deck';
import { openContext } from '../../game/context';
import { openPrompt } from '../../game/flow';
import { eliminationsLeft } from '../../game/votes';
import { drawOne, seededRandom, shuffled } from '../../random';
import { mechanismsOf } from '../../roleMechanisms';

const PAIRS = Number(process.env.GAMES ?? ROLES.length);
const PLAYERS = 16;
const LAST_ROUND = 4;
/** Picks that mostly end in something public are seldom redrawn, or the two games would part on night 1. */
const LOUD = ['attack', 'silence', 'reveal', 'redirect', 'link', 'vote'];

/** `order` is who dies first. Where a death shows the card, only the cards of the others change hands. */
function pairOf(seed) {
  const random = seededRandom(seed);
  const special = new Set([ROLES[seed % ROLES.length], ...shuffled(ROLES, random).slice(0, 7)]);
  const deck = [...new Set([...[...special].map(({ id }) => id), 'seer']), 'werewolf'];
  while (deck.length < PLAYERS) deck.push('villager');
  if (startProblem(deck, BUNDLED_ROLES)) return pairOf(seed + 100 * ROLES.length);
  const setup = dealt(deck, seed, random, { rules: randomRules(random) });
  const order = shuffled([...setup.seats.keys()], random);
  const moved = order.slice(setup.rules.reveal === 'none' ? 0 : PLAYERS / 2);
  const from = shuffled(moved, random);
  const seats = setup.seats.map((seat, id) => ({
    ...seat,
    roleId: setup.seats[from[moved.indexOf(id)] ?? id].roleId,
  }));
  return { setups: [setup, { ...setup, seats }], order };
}

function tapsFor(game, order, own) {
  const { step, role, offers } = openPrompt(openContext(game));
  const { round, today } = game.state;
  const shared = seededRandom(
    game.setup.seed * 1e4 + round * 1e3 + today.verdicts * 150 + ROLES.indexOf(role),
  );
  // One count closes a vote in which everyone points.
  if (step.kind === 'day' && today.pointing?.counts.length) return [];
  const open = offers.filter((offer) => !offer.barred && !offer.role && offer.id !== 'end-day');
  const redrawn =
    step.kind === 'call' && (!mechanismsOf(role).some((tag) => LOUD.includes(tag)) || shared(12) === 0);
  const offer = step.kind === 'trigger' && shared(4) > 0 ? undefined : drawOne(open, redrawn ? own : shared);
  if (!offer) return [];
  const choice = { type: 'chooseOption', optionId: offer.id };
  if (offer.countsHands) {
    const hands = Math.max(today.pointing ? 1 : 0, shared(offer.pick.count + 1));
    return [choice, { type: 'countHands', hands }];
  }
  const picked = [];
  const candidates = redrawn ? shuffled(order, own) : order;
  for (let left = offer.pick?.count ?? 0; left > 0; left--) {
    picked.push(
      ...candidates.filter((id) => !picked.includes(id) && !offer.pick.barred(id, picked)).slice(0, 1),
    );
  }
  return [choice, ...picked.map((player) => ({ type: 'tapPlayer', player }))];
}

/** What the rules say that the table now learns, worked out from the state alone. */
function outcomeOf(game) {
  const { players, attacks, marks, today, stage } = game.state;
  const step = openPrompt(openContext(game))?.step;
  const marked = (...kinds) => marks.filter(({ kind }) => kinds.includes(kind));
  return {
    over: stage === 'over',
    out: players
      .filter(({ id, death }) => death || attacks.some(({ target }) => target === id))
      .map(({ id, roleId, team, death }) => [
        id,
        { role: roleId, team: death?.team ?? team }[game.setup.rules.reveal],
      ]),
    voteless: [
      ...new Set(
        marked('silenced', 'banished', 'mindless')
          .filter(({ bearer }) => !players[bearer].death)
          .map(({ kind, bearer }) => kind + bearer),
      ),
    ].sort(),
    exposed: marked('exposed', 'half-exposed').map(({ bearer }) => [
      bearer,
      players[bearer].roleId,
      players[bearer].wolf,
    ]),
    newRules: marked('outraged', 'shortened')
      .map(({ kind }) => kind)
      .sort(),
    overruled: marked('spent')
      .filter(({ cause }) => cause.roleId === 'magistrate')
      .map(({ bearer }) => bearer),
    askedAloud: step?.name === 'aloud' && step.roleId !== 'reanimator' && [step.roleId, step.chooser],
    blamed: step?.roleId === 'black-cat' && players[step.chooser].death.blame,
    announcements: game.events.filter(({ fact }) => fact.kind === 'announced').length,
    verdicts: [today.eliminations, today.eliminations > 0 && eliminationsLeft(openContext(game)) > 0],
  };
}

const written = (value) => JSON.stringify(value, (_, part) => (part?.setIds ? part.id : part));

/** All that the table sees and hears, in order, with the outcome that explains each part before it. */
function* witnessed(setup, order, own) {
  const last = {};
  function* ifChanged(kind, value) {
    const text = written(value);
    if (last[kind] !== text) yield { kind, text: (last[kind] = text) };
  }
  let game = startGame(setup);
  const look = () => ifChanged('seen', [viewFor(game, 'table'), logFor(game, 'table')]);
  while (game.state.round <= LAST_ROUND) {
    const { prompt, phase } = viewFor(game, 'moderator');
    if (phase === 'dawn') yield* look();
    const eyesOpen = phase === 'night' ? prompt.kind !== 'call' : phase !== 'dawn' || prompt.say.length > 0;
    if (eyesOpen) yield* ifChanged('outcome', outcomeOf(game));
    yield* look();
    if (!prompt) return;
    for (const line of [...prompt.say, ...prompt.story, prompt.sayAfter ?? []].flat())
      yield { kind: 'heard', text: written(line) };
    for (const tap of [...tapsFor(game, order, own), { type: 'answer' }]) {
      const played = play(game, { ...tap, promptId: prompt.id }, PLAYED_AT);
      if (played.refusal) throw new Error(played.refusal.key);
      game = played.game;
      if (tap.type !== 'answer') yield* look();
    }
  }
}

test('the table sees and hears the same until the rules call for a different death, verdict or announcement', () => {
  let sameDawns = 0;
  for (let seed = 0; seed < PAIRS; seed++) {
    const { setups, order } = pairOf(seed);
    const [one, other] = setups.map((setup, at) => witnessed(setup, order, seededRandom(seed * 2 + at)));
    for (const first of one) {
      const second = other.next().value;
      if (first.text === second?.text) {
        sameDawns += Number(first.kind === 'heard' && first.text.includes('dawn.sunrise'));
        continue;
      }
      if (first.kind !== 'outcome' && second?.kind !== 'outcome') {
        const cards = setups.map(({ seats }) => seats.map(({ roleId }) => roleId).join(' '));
        expect({ seed, cards, shown: JSON.parse(first.text) }).toEqual({
          shown: second && JSON.parse(second.text),
        });
      }
      break;
    }
  }
  // The pairs must stay together long enough to prove something.
  expect(sameDawns / PAIRS).toBeGreaterThan(1.5);
}, 600_000);
