import type { ReactElement } from 'react';
import { Button, Screen, Text } from '../../../components/kit';
import { RolePicker } from '../../../components/roles';
import type { Role } from '../../../data/types';
import { codesTaughtAs } from '../../../engine/scan/teaching';
import { counted } from '../../../engine/wording';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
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
      title="Teach my cards"
      subtitle={cards.size === 0 ? 'No cards taught yet' : `${counted(cards.size, 'card')} taught`}
      back
      scroll={false}
      footer={
        untaught && (
          <Button
            label={cards.size === 0 ? 'Start teaching' : 'Keep teaching'}
            onPress={() => teach(untaught)}
          />
        )
      }
    >
      <Text variant="caption" color={colors.soft} maxFontSizeMultiplier={maxTextScale.title}>
        The publisher’s codes are not public. Pick a role and show its cards once.
      </Text>
      <RolePicker
        roles={roles}
        onPick={teach}
        detailOf={(role) => (taughtCount(role) > 0 ? counted(taughtCount(role), 'card') : undefined)}
      />
    </Screen>
  );
}
