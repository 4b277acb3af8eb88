import { roleOf } from '../../../data/catalog';
import { actor } from '../phrases';
import type { Table } from '../powers';
import { isNight } from '../time';
import { sunrise, SUNRISE_STEP } from './dawn';
import { offerOf } from './offers';
import type { Prompt } from './prompt';

/** A defender's question comes at once. Any other waits until the table has heard of the death. */
export function triggerPrompt(table: Table): Prompt | null {
  const { tasks, news, asides } = table.state;
  const byDay = !isNight(table);
  const task = tasks.find(({ attackId }) => attackId !== null) ?? (byDay ? tasks[0] : undefined);
  if (!task) return null;
  const role = roleOf(table.roles, task.roleId);
  const question = table.rulebook.powersOf(role).find((power) => power.question)?.question;
  if (!question) throw new Error(`${role.name} has no question to ask`);

  const turn = { table, self: task.seat, role };
  const all = question.choices.map((choice) => offerOf(turn, choice));
  const offers = all
    .filter((offer) => !offer.barred)
    .map((offer) => (offer.pick ? offer : { ...offer, act: (): void => offer.act([task.subject], 0) }));
  const words = question.say(turn, task.subject);
  const hint = offers.length > 0 ? `${actor(turn)} ${question.hint}` : `${all[0]?.barred} Move on.`;
  return {
    kind: 'trigger',
    steps: words ? [SUNRISE_STEP] : [],
    role,
    title: role.name,
    icon: role.icon,
    say: [...(byDay ? news : []), ...(words ? [...sunrise(table), words] : [])],
    notes: [...(byDay ? asides : []), { text: hint, roleId: role.id }],
    carriesNews: byDay,
    awake: [task.seat],
    offers,
    passLabel: offers.length > 0 ? question.passLabel : 'Next',
    open: () => table.record({ kind: 'dismissed', id: task.id }),
  };
}
