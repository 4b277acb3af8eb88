import { lessons } from '../../../data/messages/en/lessons';
import type { CustomRules, Role } from '../../../data/types';
import { aloud, type NamedBy, type Speech } from '../../messages/message';

function hasLesson(roleId: string): roleId is NamedBy<'lesson.role.', ''> {
  return `lesson.role.${roleId}` in lessons;
}

function customLesson({ id, team, wolf }: Role, { power, wakes }: CustomRules): Speech {
  const side = team === 'werewolf' && !wolf ? 'ally' : team;
  const parts = [
    aloud(`lesson.side.${side}`, { role: id }),
    wakes !== 'never' && aloud(`lesson.${wakes}.${power === 'revenge' ? 'none' : power}`),
    power === 'revenge' && aloud('lesson.revenge'),
  ].filter((part) => part !== false);
  return aloud('grammar.paragraph', { parts });
}

/** What a role does, as a host would tell the table. */
export function lessonOn(role: Role): Speech {
  const { id, custom } = role;
  if (custom) return customLesson(role, custom);
  return aloud(hasLesson(id) ? `lesson.role.${id}` : 'lesson.described', { role: id });
}
