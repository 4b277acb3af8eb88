import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Pill } from '../../../components/kit';
import type { PromptView } from '../../../engine';
import { t, words } from '../../../services/words';
import { colors } from '../../../theme';
import { sending } from '../handlers';
import { taking } from './actions';
import { extraOptions, handsToAskAbout, isStanding } from './options';

const MOST_WITH_ICONS = 3;

/** One row, so that it never crowds out the words. A barred choice can still be tapped, and then says why. */
export function Choices({ prompt }: { prompt: PromptView }): ReactElement {
  const options = extraOptions(prompt);
  const tight = prompt.role !== null && options.length > MOST_WITH_ICONS;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t(prompt.tally ? 'kit.onlyForYou' : 'board.choices')}
      alwaysBounceHorizontal={false}
      indicatorStyle="white"
      style={styles.strip}
      contentContainerStyle={[styles.row, tight && styles.tightRow]}
    >
      {options.map((option) => (
        <Pill
          key={option.id}
          label={words(option.label)}
          aria-label={
            option.barred
              ? t('board.barredChoice', { choice: option.label, why: option.barred })
              : words(option.label)
          }
          icon={tight ? undefined : option.barred ? 'cancel' : (option.icon ?? undefined)}
          iconColor={option.barred ? colors.muted : colors.cream}
          selected={isStanding(prompt, option) ? undefined : option.chosen}
          {...taking(prompt, option)}
          style={[styles.choice, tight && styles.tight, option.barred !== null && styles.barred]}
        />
      ))}
      {handsToAskAbout(prompt).map(({ id, question, raised }) => (
        <Pill
          key={id}
          label={words(question)}
          icon={raised ? 'check-bold' : 'lock'}
          selected={raised}
          {...sending({ type: 'tapPlayer', promptId: prompt.id, player: id })}
          style={[styles.choice, !raised && styles.barred]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  row: { flexGrow: 1, gap: 6 },
  tightRow: { gap: 4 },
  choice: { flexGrow: 1 },
  tight: { paddingHorizontal: 2 },
  barred: { borderStyle: 'dashed', borderColor: colors.secretLine, backgroundColor: colors.secret },
});
