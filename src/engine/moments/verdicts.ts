// What the village made of it by day.
import { EMBLEMS } from '../../data/emblems';
import { roundOf } from '../game/time';
import { distinctBy, groupedBy } from '../lists';
import { phrase } from '../messages/phrase';
import { when, type Character, type Chronicle, type DeathScene, type Finder } from './chronicle';
import { epitaph } from './lifeAndDeath';

/** One player's vote against another, or their accusation. */
interface Charge {
  by: Character;
  against: Character;
  tick: number;
}

function votedOut({ deaths }: Chronicle): DeathScene[] {
  return deaths.filter(({ fact }) => fact.death.kind === 'vote');
}

/** Whether an earlier vote that day spared them, so that a ruling may have done what the village did not. */
function wasSparedFirst({ scenes }: Chronicle, { victim, tick }: DeathScene): boolean {
  return scenes('verdict').some(
    (scene) => scene.tick === tick && scene.fact.player === victim.id && scene.fact.verdict === 'spared',
  );
}

function namedVotes({ scenes }: Chronicle): Charge[] {
  const counts = new Map<string, Charge[]>();
  let vote = 0;
  for (const { fact, tick, who } of scenes('ballot', 'pointing', 'pointedAt')) {
    if (fact.kind !== 'pointedAt') vote += 1;
    if (fact.kind === 'pointing') continue;
    const { accused, voters } = fact.kind === 'ballot' ? fact.ballot : fact.count;
    // A recount replaces the count.
    counts.set(
      `${vote}/${accused}`,
      voters.map((id) => ({ by: who(id), against: who(accused), tick })),
    );
  }
  return [...counts.values()].flat();
}

function namedAccusations({ scenes }: Chronicle): Charge[] {
  return scenes('accused', 'accuserNamed').flatMap(({ fact, tick, who }, index, all) => {
    const replaced = all[index + 1]?.fact.kind === 'accuserNamed';
    if (fact.kind === 'accused' || fact.accuser === null || replaced) return [];
    return { by: who(fact.accuser), against: who(fact.player), tick };
  });
}

const deathWishes: Finder = (chronicle) => {
  const { wins, banked } = chronicle.game.state;
  const alone = [...(wins ?? []), ...banked].filter(
    ({ winner, players }) => winner === 'solo' && players.length === 1,
  );
  const wonThatDay = ({ victim, tick }: DeathScene): boolean =>
    chronicle.scenes('banked', 'ended').some((scene) => {
      const recorded = scene.fact.kind === 'banked' ? [scene.fact.win] : (scene.fact.wins ?? []);
      return (
        roundOf(scene.tick) === roundOf(tick) &&
        recorded.some(({ cause }) => cause.by === victim.id && cause.death === victim.id)
      );
    });
  return votedOut(chronicle)
    .filter((death) => alone.some(({ cause }) => cause.by === death.victim.id) && wonThatDay(death))
    .map((death) => ({
      about: [death.victim.id],
      icon: EMBLEMS.crown,
      title: phrase('moment.deathWish', { name: death.victim.name }),
      detail: epitaph(death),
      appeal: 91,
    }));
};

const wrongVerdicts: Finder = (chronicle) =>
  votedOut(chronicle)
    .filter(
      (death) =>
        death.victim.team === 'village' && death.victim.role.weight >= 3 && !wasSparedFirst(chronicle, death),
    )
    .map((death) => ({
      about: [death.victim.id],
      icon: EMBLEMS.wrongVerdict,
      title: phrase('moment.wrongVerdict', { role: death.victim.role }),
      detail: phrase('moment.sorry', { time: when(death), name: death.victim.name }),
      appeal: 53 + 3 * Math.min(death.victim.role.weight, 8),
    }));

const villageRecord: Finder = (chronicle) => {
  const victims = votedOut(chronicle).map(({ victim }) => victim);
  const { length: count } = victims;
  if (!victims.every(({ id }) => chronicle.isSure(id))) return [];
  if (count >= 2 && victims.every(({ wolf }) => wolf)) {
    const detail = phrase('moment.onlyWolvesDetail', { count });
    return [{ about: [], icon: EMBLEMS.streak, title: phrase('moment.onlyWolves'), detail, appeal: 81 }];
  }
  if (count < 3 || victims.some(({ team }) => team !== 'village')) return [];
  const detail = phrase('moment.onlyInnocentsDetail', { count });
  return [{ about: [], icon: EMBLEMS.vote, title: phrase('moment.onlyInnocents'), detail, appeal: 63 }];
};

const closeVotes: Finder = ({ scenes, deathOf }) =>
  scenes('ballot').flatMap((scene) => {
    const { accused, votesFor, votesAgainst } = scene.fact.ballot;
    const { name, wolf } = scene.who(accused);
    const death = deathOf(accused)?.tick === scene.tick ? deathOf(accused) : undefined;
    const lost = votesFor === votesAgainst + 1 && death?.fact.death.kind === 'vote';
    // Among three or four, every vote is close.
    if (votesFor + votesAgainst < 5 || !(lost || (votesFor === votesAgainst && !death))) return [];
    return {
      about: [accused],
      icon: EMBLEMS.verdict,
      title: phrase(lost ? 'moment.lostByOne' : 'moment.tied', { name }),
      detail: phrase('moment.tally', { time: when(scene), votesFor, votesAgainst }),
      appeal: wolf ? 65 : 55,
    };
  });

const acquittals: Finder = ({ scenes, deathOf, won }) => {
  const spared = scenes('verdict').filter(
    ({ fact, tick }) => fact.verdict === 'spared' && deathOf(fact.player)?.tick !== tick,
  );
  return groupedBy(spared, ({ fact }) => fact.player).flatMap((times) => {
    const { id, name } = times[0].who(times[0].fact.player);
    const detail = phrase('grammar.text', { text: distinctBy(times, ({ tick }) => tick).map(when) });
    const moment = { about: [id], icon: EMBLEMS.luck, detail };
    if (times.every(({ who }) => who(id).wolf) && won(id) && !deathOf(id))
      return { ...moment, title: phrase('moment.wolfSpared', { name }), appeal: 83 };
    const { length: count } = times;
    return count > 1
      ? { ...moment, title: phrase('moment.spared', { name, count }), appeal: count > 2 ? 73 : 59 }
      : [];
  });
};

const betrayals: Finder = (chronicle) => {
  const told = (
    charges: Charge[],
    key: 'moment.accusedPackmate' | 'moment.votedOutPackmate',
  ): ReturnType<Finder> =>
    charges
      .filter(({ by, against }) => by.wolf && against.wolf && by !== against)
      .filter(({ against, tick }) =>
        votedOut(chronicle).some((death) => death.victim.id === against.id && death.tick === tick),
      )
      .map((charge) => ({
        about: [charge.by.id, charge.against.id],
        icon: EMBLEMS.betrayal,
        title: phrase(key, { name: charge.by.name }),
        detail: phrase('moment.sorry', { time: when(charge), name: charge.against.name }),
        appeal: 84,
      }));
  return [
    ...told(namedAccusations(chronicle), 'moment.accusedPackmate'),
    ...told(namedVotes(chronicle), 'moment.votedOutPackmate'),
  ];
};

const sharpAccusers: Finder = (chronicle) =>
  groupedBy(namedAccusations(chronicle), ({ by }) => by.id).flatMap((charges) => {
    const [{ by }] = charges;
    const hits = charges.filter(
      (charge) => !charge.by.wolf && charge.against.wolf && chronicle.isSure(charge.against.id),
    );
    const wolves = distinctBy(hits, ({ against }) => against.id).map(({ against }) => against.name);
    if (wolves.length < 2) return [];
    const title = phrase('moment.accusedWolves', { name: by.name, count: wolves.length });
    return {
      about: [by.id],
      icon: EMBLEMS.accused,
      title,
      detail: phrase('grammar.text', { text: wolves }),
      appeal: 77,
    };
  });

const loneVoices: Finder = ({ scenes }) =>
  scenes('ballot').flatMap((scene) => {
    const { accused, hands, voters, votesAgainst } = scene.fact.ballot;
    const [voter, wolf] = [voters.map(scene.who)[0], scene.who(accused)];
    if (hands !== 1 || votesAgainst < 4 || !voter || voter.wolf || !wolf.wolf) return [];
    return {
      about: [voter.id, wolf.id],
      icon: EMBLEMS.hand,
      title: phrase('moment.loneVoice', { name: voter.name, other: wolf.name }),
      detail: phrase('moment.wasWolf', { time: when(scene), name: wolf.name }),
      appeal: 75,
    };
  });

export const OF_VERDICTS = [
  deathWishes,
  wrongVerdicts,
  villageRecord,
  closeVotes,
  acquittals,
  betrayals,
  sharpAccusers,
  loneVoices,
];
