import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PRESETS, type Preset } from '../../engine/timer';
import { t } from '../../services/words';
import { useTimer } from '../../stores/timer';
import { chosenRim, colors, space } from '../../theme';
import { cardStyle, Icon, Row, Tap, Text } from '../kit';
import { useClockFace } from './useClockFace';

const STATUS_ICONS = { idle: null, running: 'play', paused: 'pause', done: 'bell' };

function PresetCard({ preset }: { preset: Preset }): ReactElement {
  const shown = useTimer((timer) => timer.preset === preset);
  const { clock, digits } = useClockFace(preset);
  const name = t(`timer.preset.${preset}`);
  const icon = STATUS_ICONS[clock.status];
  return (
    <Tap
      role="radio"
      aria-label={t('timer.presetAt', { preset: name, time: digits })}
      aria-checked={shown}
      onPress={() => useTimer.getState().show(preset)}
      style={[cardStyle, styles.card, shown && chosenRim]}
    >
      <Row gap={2}>
        {icon && <Icon name={icon} size={13} color={colors.cream} />}
        <Text variant="label" color={shown ? colors.cream : colors.muted} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
      </Row>
      <Text variant="heading">{digits}</Text>
    </Tap>
  );
}

export function PresetPicker(): ReactElement {
  return (
    <Row role="radiogroup" aria-label={t('timer.clock')} gap={10}>
      {PRESETS.map((preset) => (
        <PresetCard key={preset} preset={preset} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: 0, paddingVertical: space.sm },
});
