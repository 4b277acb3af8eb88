import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '../../../components/kit';
import { Face } from '../../../components/players/Face';
import { seatName } from '../../../engine/names';
import type { ScanStep, ScanTurn } from '../../../engine/scan';
import { EMPTY_SEAT } from '../../../engine/seating';
import { t } from '../../../services/words';
import { useSeating } from '../../../stores/seating';
import { colors, radius, space } from '../../../theme';

const STEP_ICONS: Record<ScanStep, string> = { card: 'qrcode', name: 'format-letter-case', face: 'account' };

interface Props {
  turn: ScanTurn;
  advice?: string;
  children?: ReactNode;
}

/** Whose turn it is, for what, and what to do. */
export function Prompt({ turn: { seat, step, steps }, advice, children }: Props): ReactElement {
  const { name, photoId } = useSeating((store) => store.seating?.seats[seat] ?? EMPTY_SEAT);
  return (
    <View style={styles.prompt}>
      <Row style={styles.inset}>
        {photoId !== null && <Face name={name} seat={seat} photoId={photoId} size={32} />}
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          aria-live="polite"
          numberOfLines={2}
          style={styles.title}
        >
          {t(`scan.heading.${step}`, { player: seatName(step === 'name' ? '' : name, seat) })}
        </Text>
        {steps.length > 1 && (
          <Row
            gap={space.xs}
            accessible
            role="img"
            aria-label={t('scan.step', { step: steps.indexOf(step) + 1, steps: steps.length })}
          >
            {steps.map((each) => (
              <View key={each} style={[styles.step, each === step && styles.currentStep]}>
                <Icon name={STEP_ICONS[each]} size={16} color={each === step ? colors.ink : colors.muted} />
              </View>
            ))}
          </Row>
        )}
      </Row>
      {advice !== undefined && (
        <Text variant="caption" aria-live="polite" style={styles.inset}>
          {advice}
        </Text>
      )}
      {children ? <View style={styles.body}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 2 },
  inset: { paddingHorizontal: space.xs },
  title: { flex: 1 },
  step: { padding: 6, borderRadius: radius.round, backgroundColor: colors.raised },
  currentStep: { backgroundColor: colors.orange },
  body: { marginTop: space.sm, gap: space.sm },
});
