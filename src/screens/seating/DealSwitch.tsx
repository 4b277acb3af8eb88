import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Tap, Text } from '../../components/kit';
import type { DealMode } from '../../engine';
import { t } from '../../services/words';
import { useSeating } from '../../stores/seating';
import { chosenRim, colors, goldRim, maxTextScale, radius, shaded, space, tints } from '../../theme';
import { ALL_DEALS, DEALS } from './deals';
import { requestChange } from './questions';
import { useGameTab } from './useGameTab';

export const DealSwitch = memo(function DealSwitch(): ReactElement | null {
  const current = useSeating((store) => store.seating?.mode);
  const show = useGameTab();
  if (!current) return null;
  const { screen } = DEALS[current];

  async function switchTo(mode: DealMode): Promise<void> {
    const next = DEALS[mode].screen;
    await requestChange({ type: 'switch', mode }, () => next !== screen && show(next));
  }

  return (
    <Row wrap gap={6} role="radiogroup" aria-label={t('seating.wayToDeal')}>
      {ALL_DEALS.map(({ mode, label, icon, tint }) => {
        const chosen = mode === current;
        return (
          <Tap
            key={mode}
            role="radio"
            aria-label={t(label)}
            aria-checked={chosen}
            onPress={() => switchTo(mode)}
            style={[styles.way, chosen && [shaded(tints[tint]), chosenRim]]}
          >
            <Icon name={icon} size={30} color={chosen ? tints[tint].ink : colors.muted} />
            <Text
              variant="label"
              center
              color={chosen ? colors.text : colors.soft}
              maxFontSizeMultiplier={maxTextScale.control}
              style={styles.name}
            >
              {t(label)}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  way: {
    ...goldRim,
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    borderRadius: radius.lg,
    backgroundColor: colors.well,
  },
  name: { fontSize: 13 },
});
