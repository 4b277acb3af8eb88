// Who was a wolf, who knew it, and who never guessed.
import { EMBLEMS } from '../../data/emblems';
import { isAlive, playerOf } from '../game/players';
import { roundOf } from '../game/time';
import { distinctBy, groupedBy } from '../lists';
import { lover } from '../marks/links';
import { phrase } from '../messages/phrase';
import { timeOf, when, type Character, type Chronicle, type Finder } from './chronicle';

interface Look {
  seer: Character;
  seen: Character;
  answer: boolean;
  misleading: boolean;
  tick: number;
}

/** Each time that a player was told whether one other is a wolf. */
function looks({ scenes }: Chronicle): Look[] {
  return scenes('told').flatMap(({ fact: { player, signal, misleading }, tick, who }) =>
    signal.kind === 'yesOrNo' && signal.topic === 'wolf' && signal.about.length === 1
      ? signal.about.map((id) => ({ seer: who(player), seen: who(id), answer: signal.yes, misleading, tick }))
      : [],
  );
}

const sightings: Finder = (chronicle) =>
  groupedBy(looks(chronicle), ({ seer }) => seer.id).flatMap((own) => {
    const finds = distinctBy(
      own.filter(({ seen, answer }) => answer && seen.wolf),
      ({ seen }) => seen.id,
    );
    const [find] = finds;
    if (!find) return [];
    const { id, name } = find.seer;
    const moment = { about: [id], icon: EMBLEMS.sighting };
    if (finds.some(({ seen }) => !chronicle.isSure(seen.id))) return [];
    if (finds.length > 1) {
      const detail = phrase('grammar.text', { text: finds.map(({ seen }) => seen.name) });
      return {
        ...moment,
        title: phrase('moment.foundWolves', { name, count: finds.length }),
        detail,
        appeal: 78,
      };
    }
    const detail = phrase('moment.saw', { time: when(find), name: find.seen.name });
    if (chronicle.deathOf(id)?.tick === find.tick)
      return { ...moment, title: phrase('moment.foundTooLate', { name }), detail, appeal: 87 };
    return find === own[0]
      ? { ...moment, title: phrase('moment.foundAtOnce', { name }), detail, appeal: 64 }
      : [];
  });

const disguises: Finder = (chronicle) =>
  looks(chronicle)
    .filter(({ seen, answer, misleading }) => misleading && answer !== seen.wolf)
    .map((look) => ({
      about: [look.seen.id, look.seer.id],
      icon: EMBLEMS.disguise,
      title: phrase(look.answer ? 'moment.mistaken' : 'moment.fooled', {
        name: look.seen.name,
        other: look.seer.name,
      }),
      detail: phrase('moment.was', { time: when(look), name: look.seen.name, role: look.seen.role }),
      appeal: 76,
    }));

const turnings: Finder = ({ scenes, won }) =>
  scenes('converted').flatMap((scene) => {
    const { to } = scene.fact.conversion;
    const { id, name, role, wolf } = scene.who(scene.fact.player);
    if (wolf || !('wolf' in to && to.wolf)) return [];
    return {
      about: [id],
      icon: EMBLEMS.turned,
      title: phrase('moment.turned', { name }),
      detail: phrase('moment.was', { time: when(scene), name, role }),
      appeal: won(id) ? 82 : 67,
    };
  });

const unlikelyLove: Finder = ({ game, asDealt }) =>
  groupedBy(
    game.state.marks.filter(({ kind }) => kind === lover.kind),
    ({ value }) => value,
  ).flatMap((marks) => {
    const pair = asDealt.filter(({ id }) => marks.some(({ bearer }) => bearer === id));
    const wolf = pair.find((one) => one.wolf && playerOf(game, one.id).wolf);
    const prey = pair.find((one) => one.team === 'village' && playerOf(game, one.id).team === 'village');
    if (!wolf || !prey) return [];
    return {
      about: [prey.id, wolf.id],
      icon: EMBLEMS.heart,
      title: phrase('moment.lovedWolf', { name: prey.name }),
      detail: phrase('moment.lovers', { names: [prey.name, wolf.name] }),
      appeal: 79,
    };
  });

const unsuspected: Finder = ({ game, scenes, asDealt }) => {
  const suspects = [
    ...scenes('accused', 'verdict').map(({ fact }) => fact.player),
    ...scenes('pointedAt').map(({ fact }) => fact.count.accused),
    ...scenes('pointing').flatMap(({ fact }) => fact.runoff),
  ];
  const days = distinctBy(scenes('accused', 'verdict'), ({ tick }) => tick).length;
  const others = new Set(suspects).size;
  return asDealt
    .slice(0, game.setup.seats.length)
    .filter(({ id, wolf }) => wolf && playerOf(game, id).wolf && isAlive(game, id) && !suspects.includes(id))
    .filter(() => days >= 2)
    .map(({ id, name }) => ({
      about: [id],
      icon: EMBLEMS.disguise,
      title: phrase('moment.neverAccused', { name }),
      detail: phrase('moment.neverAccusedDetail', { count: others }),
      appeal: Math.min(88, 60 + 5 * days),
    }));
};

/** How the pack came through a game that it won. */
const packFortunes: Finder = ({ game, atTheEnd, asDealt, deathOf, won }) => {
  const pack = atTheEnd.filter(({ wolf }) => wolf);
  const [last, ...others] = pack.filter(({ id }) => isAlive(game, id));
  if (game.state.wins?.[0]?.winner !== 'werewolf' || !last || pack.length < 2) return [];
  if (others.length === pack.length - 1) {
    const detail = phrase('moment.wholePackDetail', { count: pack.length });
    return [{ about: [], icon: EMBLEMS.werewolves, title: phrase('moment.wholePack'), detail, appeal: 57 }];
  }
  const packDeaths = pack.flatMap(({ id }) => deathOf(id) ?? []);
  const tick = Math.max(...packDeaths.map((death) => death.tick));
  const alone = packDeaths.length === pack.length - 1 && asDealt[last.id]?.wolf && won(last.id);
  if (!alone || game.state.round - roundOf(tick) < 2) return [];
  const title = phrase('moment.lastWolf', { name: last.name });
  const detail = phrase('moment.lastWolfDetail', timeOf({ tick }));
  return [{ about: [last.id], icon: EMBLEMS.survivor, title, detail, appeal: 89 }];
};

export const OF_WOLVES = [sightings, disguises, turnings, unlikelyLove, unsuspected, packFortunes];
