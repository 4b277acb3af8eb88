import type { ReactElement } from 'react';
import { Button } from '../../../components/kit';
import { roleOf } from '../../../data/catalog';
import type { Role } from '../../../data/types';
import type { Lesson } from '../../../engine/scan/teaching';
import { useRoleIndex } from '../../../stores/customRoles';
import { Alert, OVERSIZED_CODE } from '../camera/Alert';

interface Props {
  lesson: Lesson;
  role: Role;
  onTeach: (code: string) => void;
}

export function LessonAlert({ lesson, role, onTeach }: Props): ReactElement | null {
  const index = useRoleIndex();
  if (lesson.kind === 'oversized') return <Alert {...OVERSIZED_CODE} />;
  const override = (
    <Button small label={`Teach as ${role.name}`} tone="quiet" onPress={() => onTeach(lesson.code)} />
  );
  if (lesson.kind === 'webAddress') {
    return (
      <Alert
        icon="link-off"
        title="That code is a web address"
        detail="It was not opened. Teach it only if it is on this card."
      >
        {override}
      </Alert>
    );
  }
  if (lesson.kind !== 'otherRole') return null;
  return (
    <Alert
      icon="swap-horizontal"
      title={`This card is known as ${roleOf(index, lesson.roleId).name}`}
      detail="Nothing has changed."
    >
      {override}
    </Alert>
  );
}
