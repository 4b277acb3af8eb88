import type { ReactElement } from 'react';
import { Button, Screen, Text } from '../../../components/kit';
import { RolePicker } from '../../../components/roles';
import type { Role } from '../../../data/types';
import { codesTaughtAs } from '../../../engine/scan';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { t } from '../../../services/words';
import { useTaughtCards } from '../../../stores/taughtCards';
import { colors, maxTextScale } from '../../../theme';
import { useTeachableRoles } from './useTeachableRoles';

export function TeachCardsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const roles = useTeachableRoles();
  const cards = useTaughtCards((store) => store.cards);
  const taughtCount = (role: Role): number => codesTaughtAs(role.id, cards).length;
  const untaught = roles.find((role) => taughtCount(role) === 0);
  const teach = (role: Role): void => navigation.navigate('TeachRole', { roleId: role.id });
  return (
    <Screen
      title={t('scan.teach.title')}
      subtitle={t('scan.teach.count', { count: cards.size })}
      back
      scroll={false}
      footer={
        untaught && (
          <Button
            label={cards.size === 0 ? t('scan.teach.start') : t('scan.teach.continue')}
            onPress={() => teach(untaught)}
          />
        )
      }
    >
      <Text variant="caption" color={colors.soft} maxFontSizeMultiplier={maxTextScale.title}>
        {t('scan.teach.intro')}
      </Text>
      <RolePicker
        roles={roles}
        onPick={teach}
        detailOf={(role) =>
          taughtCount(role) > 0 ? t('scan.cards', { count: taughtCount(role) }) : undefined
        }
      />
    </Screen>
  );
}
