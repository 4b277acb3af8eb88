// Who saved whom, and who killed whom.
import { EMBLEMS } from '../../data/emblems';
import { isWolfAttack } from '../game/attacks';
import { distinctBy, groupedBy } from '../lists';
import { phrase, type Phrase } from '../messages/phrase';
import { timeOf, when, type Chronicle, type DeathScene, type Finder, type Scene } from './chronicle';

/** The attacks that were stopped, on players who then lived through that night or day. */
function escapes({ scenes, deathOf }: Chronicle): Scene<'stopped'>[] {
  const lived = scenes('stopped').filter(({ fact, tick }) => deathOf(fact.attack.target)?.tick !== tick);
  return distinctBy(lived, ({ fact, tick }) => `${fact.cause.by}/${fact.attack.target}/${tick}`);
}

const rescues: Finder = (chronicle) =>
  groupedBy(escapes(chronicle), ({ fact }) => `${fact.cause.by}/${fact.attack.target}`).flatMap((times) => {
    const [{ fact, tick, who }] = times;
    const [hero, saved] = [who(fact.cause.by), who(fact.attack.target)];
    if (hero === saved) return [];
    const names = { name: hero.name, other: saved.name };
    const death = chronicle.deathOf(hero.id);
    const gaveLife =
      death?.tick === tick && death.killer?.id === hero.id && death.fact.death.cause.death === null;
    return {
      about: [hero.id, saved.id],
      icon: EMBLEMS.rescue,
      detail: phrase('grammar.text', { text: times.map(when) }),
      ...(gaveLife && fact.attack.kind === 'vote'
        ? { title: phrase('moment.diedInstead', names), appeal: 90 }
        : {
            title: phrase('moment.saved', { ...names, count: times.length }),
            appeal: times.length > 1 ? 95 : 66,
          }),
    };
  });

const ownEscapes: Finder = (chronicle) =>
  escapes(chronicle).flatMap((scene) => {
    const { attack, cause } = scene.fact;
    const { id, name } = scene.who(attack.target);
    const turned = chronicle
      .scenes('converted')
      .some(({ fact, tick }) => fact.player === id && tick === scene.tick);
    // A wound that kills a night later was no escape.
    if (cause.by !== id || turned || chronicle.deathOf(id)?.killer?.id === id) return [];
    const key = attack.kind === 'vote' ? 'moment.outlivedVote' : 'moment.outlivedAttack';
    return { about: [id], icon: EMBLEMS.luck, title: phrase(key, { name }), detail: when(scene), appeal: 58 };
  });

type Telling = [icon: string, title: Phrase, appeal: number];

function killingOf({ fact, victim, killer }: DeathScene, { deathOf }: Chronicle): Telling | null {
  if (!killer || fact.death.kind !== 'strike') return null;
  if (killer.id === victim.id) {
    const backfired = fact.deed?.key === 'log.wrongAbout';
    return backfired ? [EMBLEMS.poison, phrase('moment.backfired', { name: victim.name }), 72] : null;
  }
  const names = { name: killer.name, other: victim.name };
  const sameSide = killer.team === victim.team && victim.team !== 'neutral';
  if (fact.death.cause.death === killer.id) {
    const appeal = victim.wolf || victim.role.weight >= 3 ? 86 : 68;
    return deathOf(killer.id) ? [killer.role.icon, phrase('moment.tookAlong', names), appeal] : null;
  }
  if (sameSide) return [EMBLEMS.betrayal, phrase('moment.killedAlly', { name: killer.name }), 70];
  return victim.wolf ? [EMBLEMS.shot, phrase('moment.killedWolf', { name: killer.name }), 80] : null;
}

/** "Day 4 · Noah was the Seer" */
export function epitaph(death: DeathScene): Phrase {
  const { name, role, wolf } = death.victim;
  return phrase(wolf && !role.wolf ? 'moment.wasTurned' : 'moment.was', { time: when(death), name, role });
}

const killings: Finder = (chronicle) =>
  chronicle.deaths.flatMap((death) => {
    const telling = killingOf(death, chronicle);
    if (!telling || !death.killer) return [];
    const [icon, title, appeal] = telling;
    return { about: [death.killer.id, death.victim.id], icon, title, detail: epitaph(death), appeal };
  });

const heartbreaks: Finder = ({ deaths, deathOf }) =>
  deaths.flatMap((death) => {
    const { deed, death: how } = death.fact;
    const beloved =
      deed?.key === 'log.diedOfLove' && how.cause.death !== null && deathOf(how.cause.death)?.victim;
    if (!beloved) return [];
    const title = phrase('moment.heartbreak', { name: death.victim.name, other: beloved.name });
    return {
      about: [death.victim.id, beloved.id],
      icon: EMBLEMS.heartbreak,
      title,
      detail: when(death),
      appeal: 69,
    };
  });

const bloodiest: Finder = ({ deaths }) => {
  const [worst, next = []] = groupedBy(deaths, ({ tick }) => tick).sort((a, b) => b.length - a.length);
  if (!worst || worst.length < 4 || worst.length === next.length) return [];
  const title = phrase('moment.bloodiest', { ...timeOf(worst[0]), count: worst.length });
  return [{ about: [], icon: EMBLEMS.nobody, title, detail: phrase('moment.bloodiestDetail'), appeal: 52 }];
};

const firstBlood: Finder = ({ deaths: [first, second] }) => {
  if (!first || first.tick === second?.tick) return [];
  const { id, name, role } = first.victim;
  const lucky = isWolfAttack(first.fact.death) && role.weight >= 5;
  const title = phrase('moment.firstToDie', { name });
  return [{ about: [id], icon: EMBLEMS.grave, title, detail: epitaph(first), appeal: lucky ? 56 : 24 }];
};

export const OF_LIFE_AND_DEATH = [rescues, ownEscapes, killings, heartbreaks, bloodiest, firstBlood];
