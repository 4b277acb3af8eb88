// Retells a card's Plain words in the Story style. It reads those words, the seed and what the table has heard
// before, so it has nothing else to give away.
import { aloud, type Speech } from '../../messages/message';
import type { GameSnapshot } from '../context';
import type { Fact } from '../facts';
import { playerOf } from '../players';
import type { GameEvent, PlayerId } from '../record';
import { isNightStage } from '../time';
import { revelation } from './news';
import { tellerFor, type Teller, type TimesTold } from './teller';

function isNightDeath(fact: Fact): boolean {
  return fact.kind === 'died' && isNightStage(fact.death.stage);
}

/** The deaths and spares that have been read out. One that was taken back before its card was read is not. */
function heardNews(events: readonly GameEvent[]): Fact[] {
  const heard: Fact[] = [];
  let waiting: GameEvent[] = [];
  for (const event of events) {
    const { fact } = event;
    if (fact.kind === 'died' && fact.life === 'dead') waiting.push(event);
    if (fact.kind === 'verdict' && fact.verdict === 'spared') waiting.push(event);
    if (fact.kind === 'mended') waiting = waiting.filter(({ seq }) => !fact.withdrawn.includes(seq));
    if (fact.kind === 'answered' && fact.heard) {
      const read = waiting.filter((news) => fact.step.kind === 'dawn' || !isNightDeath(news.fact));
      heard.push(...read.map((news) => news.fact));
      waiting = waiting.filter((news) => !read.includes(news));
    }
  }
  return heard;
}

function timesTold({ state }: GameSnapshot, events: readonly GameEvent[]): TimesTold {
  const heard = heardNews(events);
  const deaths = heard.filter((fact) => fact.kind === 'died');
  const byNight = deaths.filter(isNightDeath).length;
  const byVote = deaths.filter(({ death }) => death.kind === 'vote').length;
  const nights = state.round - 1;
  const quiet = events.filter(({ fact }) => fact.kind === 'nobodyDied').length;
  return {
    nightfall: nights,
    sunrise: nights,
    quiet,
    discovery: nights - quiet,
    further: byNight - (nights - quiet),
    sudden: deaths.length - byNight - byVote,
    farewell: deaths.length - byVote,
    verdict: byVote,
    reveal: deaths.length,
    spared: heard.length - deaths.length,
    accused: events.filter(({ fact }) => fact.kind === 'answered' && fact.step.kind === 'defense').length,
  };
}

function beat(...parts: Speech[]): Speech {
  return aloud('grammar.paragraph', { parts });
}

/** Each line that it gives stands by itself on the card: a beat of drama, or something for the table to do. */
export function inStory(
  game: GameSnapshot,
  events: readonly GameEvent[],
  plain: readonly Speech[],
): Speech[] {
  let teller: Teller | undefined;
  // Most cards are calls, which have no drama, so the past is only read once a line needs it.
  const tell: Teller = (...about) =>
    (teller ??= tellerFor(game.setup.seed, timesTold(game, events)))(...about);
  const revealed = new Set<PlayerId>();

  function death(player: PlayerId, ...words: Speech[]): Speech {
    const card = revelation(game, player);
    revealed.add(player);
    return beat(...words, ...(card.length > 0 ? [tell('reveal'), ...card] : []));
  }

  return plain.flatMap((line) => {
    const { player = 0, players = [] } = line.args;
    switch (line.key) {
      case 'nightfall.closeEyes':
        return [tell('nightfall'), aloud('everyone.closeEyes')];
      case 'dawn.sunrise':
        return [tell('sunrise'), aloud('everyone.openEyes')];
      case 'dawn.noDeaths':
        return tell('quiet');
      case 'dawn.deaths':
        return players.map((id, at) =>
          death(id, tell(at === 0 ? 'discovery' : 'further'), tell('farewell', id)),
        );
      case 'news.out':
        return playerOf(game, player).death?.kind === 'vote'
          ? death(player, tell('verdict', player))
          : death(player, tell('sudden'), tell('farewell', player));
      case 'news.role':
      case 'news.team':
        return revealed.delete(player) ? [] : line;
      case 'news.spared':
        return tell('spared', player);
      case 'defense.speak':
        return [tell('accused'), line];
      default:
        return line;
    }
  });
}
