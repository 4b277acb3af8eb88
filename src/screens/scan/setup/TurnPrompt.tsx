import type { ReactElement, ReactNode, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '../../../components/kit';
import { seatName } from '../../../engine/names';
import type { Step, Turn } from '../../../engine/scan/turn';
import { useScan } from '../../../stores/scan';
import { useSeating } from '../../../stores/seating';
import { colors, radius, space } from '../../../theme';
import type { Lens } from '../camera/LiveCamera';
import { useElapsed } from '../useElapsed';
import { ObjectionAlert } from './ObjectionAlert';
import { SeatNameField } from './SeatNameField';
import { useNameStep } from './useNameStep';
import { useNameReading, type ReadingStatus } from './useNameReading';

interface Props {
  turn: Turn;
  lens: RefObject<Lens | null>;
}

const STEP_ICONS: Record<Step, string> = { card: 'qrcode', name: 'format-letter-case', face: 'account' };
const CARD_ADVICE_MS = 8000;

const NAME_ADVICE: Record<ReadingStatus, string> = {
  reading: 'Show a name card, or type it.',
  read: 'Is this right? Tap to change it.',
  unreadable: 'Could not read a name. Hold steady, or type it.',
  broken: 'The name reader did not start. Type the name.',
  typing: 'Type the name.',
};

export function TurnPrompt({ turn, lens }: Props): ReactElement {
  const objection = useScan((store) => store.objection);
  if (objection) return <ObjectionAlert objection={objection} />;
  if (turn.step === 'card') return <CardPrompt turn={turn} />;
  if (turn.step === 'name') return <NamePrompt turn={turn} lens={lens} />;
  return <Prompt turn={turn} advice="Fill the circle with their face." />;
}

function CardPrompt({ turn }: { turn: Turn }): ReactElement {
  const slow = useElapsed(CARD_ADVICE_MS);
  return (
    <Prompt
      turn={turn}
      advice={
        slow
          ? 'No new code yet. Hold steady, or move back if it is blurred.'
          : 'Point at the back of the card.'
      }
    />
  );
}

function NamePrompt({ turn, lens }: Props): ReactElement {
  const { status, stop } = useNameReading(lens);
  const { readName, adoptReadName, confirm } = useNameStep(turn);
  return (
    <Prompt turn={turn} advice={NAME_ADVICE[status]}>
      <SeatNameField
        seat={turn.seat}
        offer={readName}
        onEdit={() => {
          stop();
          adoptReadName();
        }}
        onSubmit={confirm}
      />
    </Prompt>
  );
}

function Prompt({
  turn,
  advice,
  children,
}: {
  turn: Turn;
  advice: string;
  children?: ReactNode;
}): ReactElement {
  const { seat, step, steps } = turn;
  const name = useSeating((store) => (step === 'name' ? '' : store.seating?.seats[seat]?.name));
  return (
    <View style={styles.prompt}>
      <Row style={styles.heading}>
        <Text variant="heading" role="heading" aria-level={2} aria-live="polite" style={styles.title}>
          {`${seatName(name ?? '', seat)}’s ${step}`}
        </Text>
        {steps.length > 1 && (
          <Row gap={space.xs} role="img" aria-label={`Step ${steps.indexOf(step) + 1} of ${steps.length}`}>
            {steps.map((each) => (
              <View key={each} style={[styles.step, each === step && styles.currentStep]}>
                <Icon name={STEP_ICONS[each]} size={16} color={each === step ? colors.ink : colors.muted} />
              </View>
            ))}
          </Row>
        )}
      </Row>
      <Text variant="caption" aria-live="polite" style={styles.heading}>
        {advice}
      </Text>
      {children ? <View style={styles.field}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 2 },
  heading: { paddingHorizontal: space.xs },
  title: { flex: 1 },
  step: { padding: 6, borderRadius: radius.round, backgroundColor: colors.raised },
  currentStep: { backgroundColor: colors.orange },
  field: { marginTop: space.sm },
});
