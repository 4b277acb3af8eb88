import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, Row } from '../../../components/kit';
import type { OptionView, PromptView } from '../../../engine/view/types';
import { t, words } from '../../../services/words';
import { colors } from '../../../theme';
import { roleOptions, toggleOption } from './options';

const MOST_WITH_ICONS = 3;

function iconOf({ barred, icon }: OptionView): string | undefined {
  return barred ? 'cancel' : (icon ?? undefined);
}

/** A barred choice can still be tapped, and then says why. */
export function RoleChoices({ prompt }: { prompt: PromptView }): ReactElement | null {
  const options = roleOptions(prompt);
  if (options.length === 0) return null;
  // A role's choices are pinned, so on a small phone further rows would leave no room for its words.
  const tight = prompt.role !== null && options.length > MOST_WITH_ICONS;
  return (
    <Row role="group" aria-label={t('board.choices')} wrap gap={tight ? 4 : 6}>
      {options.map((option) => (
        <Pill
          key={option.id}
          label={words(option.label)}
          aria-label={
            option.barred
              ? t('board.barredChoice', { choice: option.label, why: option.barred })
              : words(option.label)
          }
          icon={tight ? undefined : iconOf(option)}
          iconColor={option.barred ? colors.muted : colors.cream}
          selected={option.chosen}
          onPress={() => toggleOption(prompt, option)}
          style={[styles.choice, tight && styles.tight, option.barred !== null && styles.barred]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1 },
  tight: { paddingHorizontal: 2 },
  barred: { borderStyle: 'dashed', borderColor: colors.line, backgroundColor: colors.secret },
});
