import type { Role } from '../../../data/types';
import { privately } from '../../messages/message';
import { contextOf, named, type GameContext, type GameSnapshot } from '../context';
import type { Task } from '../facts';
import { news, privateNotes } from '../narration/news';
import { playerOf } from '../players';
import type { Question, Rulebook } from '../powers';
import { ASKED_ALOUD, isNight } from '../time';
import { sunrise } from './dawn';
import { offerOf } from './offers';
import type { Offer, Prompt, Script } from './prompt';

export function questionOf(rulebook: Rulebook, role: Role): Question | undefined {
  return rulebook.powersOf(role).find((power) => power.question)?.question;
}

/** A defender's question comes at once. Any other waits until the table has heard of the death. */
function nextTask(game: GameSnapshot): Task | undefined {
  const { tasks } = game.state;
  return tasks.find(({ attackId }) => attackId !== null) ?? (isNight(game) ? undefined : tasks[0]);
}

export function triggerPrompt(game: GameContext): Prompt | null {
  const task = nextTask(game);
  if (!task) return null;
  const actor = contextOf(game, task.cause);
  const { role, self } = actor;
  const question = questionOf(game.rulebook, role);
  if (!question) throw new Error(`${role.id} has no question to ask`);

  const byDay = !isNight(game);
  const all = question.choices.map((choice) => offerOf(actor, choice));
  const offers = all
    .filter((offer) => !offer.barred)
    .map((offer): Offer =>
      offer.pick ? offer : { ...offer, act: (given) => offer.act({ ...given, players: [task.subject] }) },
    );
  const words = question.say?.(actor, task.subject);

  function script({ hint, passLabel }: Question): Script {
    const whyNot = offers.length === 0 && all[0]?.barred;
    const advice = whyNot ? [whyNot, privately('question.moveOn')] : [privately(hint, named(actor))];
    return {
      title: privately('grammar.role', { role: role.id }),
      icon: role.icon,
      say: [...(byDay ? news(game) : []), ...(words ? [...sunrise(game), words] : [])],
      notes: [...(byDay ? privateNotes(game) : []), { text: advice, roleId: role.id }],
      passLabel: privately(whyNot ? 'button.next' : passLabel),
    };
  }

  return {
    step: { kind: 'trigger', roleId: role.id, name: words ? ASKED_ALOUD : null, chooser: self },
    role,
    script: () => script(question),
    carriesNews: byDay,
    awake: playerOf(game, self).life === 'left' ? [] : [self],
    offers,
    open: () => game.record({ kind: 'dismissed', id: task.id }),
  };
}
