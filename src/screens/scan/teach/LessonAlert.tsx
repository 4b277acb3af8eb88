import type { ReactElement } from 'react';
import { Button } from '../../../components/kit';
import { roleOf } from '../../../data/catalog';
import type { Role } from '../../../data/types';
import type { Lesson } from '../../../engine/scan';
import { t } from '../../../services/words';
import { useRoleIndex } from '../../../stores/customRoles';
import { Alert, unreadableFrame } from '../camera/Alert';

interface Props {
  lesson: Lesson;
  role: Role;
  onTeach: (code: string) => void;
}

export function LessonAlert({ lesson, role, onTeach }: Props): ReactElement | null {
  const index = useRoleIndex();
  if (!('code' in lesson)) return <Alert {...unreadableFrame(lesson.kind)} />;
  const override = (
    <Button
      small
      label={t('scan.teach.teachAs', { role })}
      tone="quiet"
      onPress={() => onTeach(lesson.code)}
    />
  );
  if (lesson.kind === 'webAddress') {
    return (
      <Alert icon="link-off" title={t('scan.teach.webAddress')} detail={t('scan.teach.webAddress.detail')}>
        {override}
      </Alert>
    );
  }
  if (lesson.kind !== 'otherRole') return null;
  return (
    <Alert
      icon="swap-horizontal"
      title={t('scan.teach.otherRole', { role: roleOf(index, lesson.roleId) })}
      detail={t('scan.teach.otherRole.detail')}
    >
      {override}
    </Alert>
  );
}
