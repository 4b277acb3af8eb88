import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardStyle, Tap, Text } from '../../components/kit';
import type { DealMode } from '../../engine';
import { t } from '../../services/words';
import { countLastPlayers } from '../../stores/lastPlayers';
import { colors, maxTextScale, shaded, space, tints } from '../../theme';
import { DealPicture } from './DealPicture';
import { ALL_DEALS } from './deals';

/** The ways to deal, each with its picture. */
export function DealChoices({ onChoose }: { onChoose: (mode: DealMode) => void }): ReactElement {
  // While the moderator chooses, so that the set-up opens with its offer to seat them.
  useEffect(() => void countLastPlayers(), []);
  return (
    <>
      {ALL_DEALS.map(({ mode, label, hint, tint }) => (
        <Tap
          key={mode}
          aria-label={[t(label), t(hint)].join(', ')}
          onPress={() => onChoose(mode)}
          style={[cardStyle, shaded(tints[tint]), styles.choice]}
        >
          <DealPicture mode={mode} />
          <View style={styles.words}>
            <Text variant="heading" maxFontSizeMultiplier={maxTextScale.control}>
              {t(label)}
            </Text>
            <Text
              variant="caption"
              color={colors.text}
              maxFontSizeMultiplier={maxTextScale.control}
              style={styles.hint}
            >
              {t(hint)}
            </Text>
          </View>
        </Tap>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1, gap: 2 },
  hint: { fontSize: 14, lineHeight: 19 },
});
