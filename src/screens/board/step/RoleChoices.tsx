import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, Row } from '../../../components/kit';
import type { PromptView } from '../../../engine/view/types';
import { colors } from '../../../theme';
import { roleOptions, toggleOption } from './options';

/** A barred choice can still be tapped, and then says why. */
export function RoleChoices({ prompt }: { prompt: PromptView }): ReactElement | null {
  const options = roleOptions(prompt);
  if (options.length === 0) return null;
  return (
    <Row role="group" aria-label="Choices" wrap gap={6}>
      {options.map((option) => (
        <Pill
          key={option.id}
          label={option.label}
          aria-label={option.barred ? `${option.label}, barred: ${option.barred}` : option.label}
          icon={option.barred ? 'cancel' : (option.icon ?? undefined)}
          iconColor={option.barred ? colors.muted : colors.cream}
          selected={option.chosen}
          onPress={() => toggleOption(prompt, option)}
          style={[styles.choice, option.barred !== null && styles.barred]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1 },
  barred: { borderColor: colors.line, backgroundColor: colors.secret },
});
