import { useState, type ReactElement } from 'react';
import { Button, Icon, Screen } from '../../../components/kit';
import { roleOf } from '../../../data/catalog';
import type { ScreenProps } from '../../../navigation/useAppNavigation';
import { cardName, t } from '../../../services/words';
import { useRoleIndex } from '../../../stores/customRoles';
import { useTaughtCards } from '../../../stores/taughtCards';
import { teamColors } from '../../../theme';
import { AnyRoleSheet } from '../AnyRoleSheet';
import { NoCamera } from '../camera/NoCamera';
import { useCameraAccess } from '../camera/useCameraAccess';
import { Viewfinder } from '../camera/Viewfinder';
import { LessonAlert } from './LessonAlert';
import { TaughtCardList } from './TaughtCardList';
import { useLessons } from './useLessons';
import { useTeachableRoles } from './useTeachableRoles';

export function TeachRoleScreen({ route, navigation }: ScreenProps<'TeachRole'>): ReactElement {
  const role = roleOf(useRoleIndex(), route.params.roleId);
  const roles = useTeachableRoles();
  const next = roles[roles.indexOf(role) + 1];
  const access = useCameraAccess();
  const { lesson, confirmation, see, teachAnyway, clear } = useLessons(role.id);
  const { teach, forget } = useTaughtCards();
  const [correcting, setCorrecting] = useState<string | null>(null);

  function goOn(): void {
    clear();
    if (next) navigation.setParams({ roleId: next.id });
    else navigation.goBack();
  }

  return (
    <Screen
      title={cardName(role)}
      subtitle={next ? t('scan.teach.next', { role: next }) : t('scan.teach.last')}
      icon={<Icon name={role.icon} color={teamColors[role.team]} size={30} />}
      back
      footer={<Button label={next ? t('scan.teach.nextRole') : t('common.done')} onPress={goOn} />}
    >
      {access.state === 'unavailable' ? (
        <NoCamera />
      ) : (
        <Viewfinder
          access={access}
          subject="card"
          onCodes={correcting === null ? see : null}
          confirmation={confirmation}
        />
      )}
      {lesson && <LessonAlert lesson={lesson} role={role} onTeach={teachAnyway} />}
      <TaughtCardList role={role} onCorrect={setCorrecting} onForget={forget} />
      {correcting !== null && (
        <AnyRoleSheet
          title={t('scan.teach.whichRole')}
          onPick={(roleId) => teach(correcting, roleId)}
          onClose={() => setCorrecting(null)}
        />
      )}
    </Screen>
  );
}
