import { useState } from 'react';
import { codeBook, codesTaughtAs, judgeLesson, type Lesson } from '../../../engine/scan';
import { services } from '../../../services';
import { t } from '../../../services/words';
import { useRoleIndex } from '../../../stores/customRoles';
import { signalCardTaken } from '../../../stores/scan';
import { useTaughtCards } from '../../../stores/taughtCards';
import type { CodesHandler } from '../camera/useSightings';

interface Lessons {
  /** What came of the last card shown. */
  lesson: Lesson | null;
  confirmation: string | null;
  see: CodesHandler;
  teachAnyway: (code: string) => void;
  clear: () => void;
}

function confirmationOf(lesson: Lesson | null, codes: readonly string[]): string | null {
  if (lesson?.kind === 'alreadyKnown') return t('scan.teach.alreadyKnown');
  if (lesson?.kind !== 'new' || !codes.includes(lesson.code)) return null;
  return t('scan.teach.taught', { number: codes.indexOf(lesson.code) + 1 });
}

/** Teaches every new card that passes the camera as this role. */
export function useLessons(roleId: string): Lessons {
  const index = useRoleIndex();
  const { cards, teach } = useTaughtCards();
  const [lesson, setLesson] = useState<Lesson | null>(null);

  function learn(next: Lesson): void {
    if (next.kind === 'new') teach(next.code, roleId);
    if (next.kind === 'new' || next.kind === 'alreadyKnown') signalCardTaken();
    else if (next.kind !== 'crowded') services().haptics.buzz('warning');
    setLesson(next);
  }

  return {
    lesson,
    confirmation: confirmationOf(lesson, codesTaughtAs(roleId, cards)),
    see(codes) {
      const next = judgeLesson(codes, roleId, codeBook(index, cards));
      if (next) learn(next);
      return next?.kind !== 'crowded';
    },
    teachAnyway: (code) => learn({ kind: 'new', code }),
    clear: () => setLesson(null),
  };
}
