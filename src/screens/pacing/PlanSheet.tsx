import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, RowsCard, Sheet, Stepper } from '../../components/kit';
import { pacesFor, proposePlan, type Proposal } from '../../engine/timer';
import { t } from '../../services/words';
import { useSettings } from '../../stores/settings';
import { ProposalCard } from './ProposalCard';
import { usePaceSample, type TimedGame } from './usePaceSample';

interface PlannerProps {
  game: TimedGame;
  minutesLabel: string;
  firstMinutes: number | undefined;
  /** Names the button for a proposal that fits. */
  labelFor?: (proposal: Proposal) => string;
  onUse: (proposal: Proposal, minutes: number) => void;
  /** Missing when there is no plan to drop. */
  onDrop: (() => void) | undefined;
}

interface Props extends PlannerProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  children?: ReactNode;
}

const USUAL_MINUTES = 45;
const MINUTES = { min: 5, max: 300, step: 5 };

function useProposal(game: TimedGame, minutes: number): Proposal | undefined {
  const settings = useSettings();
  const paces = pacesFor(game.progress.alive, game.deck.rules.doubleUntil);
  // One after another, so that the gentlest is ready soonest.
  const inForce = usePaceSample(game, paces[0]);
  const quicker = usePaceSample(game, inForce ? paces[1] : undefined);
  const quickest = usePaceSample(game, quicker ? paces[2] : undefined);
  const samples = [inForce, quicker, quickest].filter((sample) => sample !== null);
  const proposal = proposePlan(samples, minutes, settings);
  return proposal?.roomy || samples.length === paces.length ? proposal : undefined;
}

function Planner({ game, minutesLabel, firstMinutes, labelFor, onUse, onDrop }: PlannerProps): ReactElement {
  const [chosenMinutes, setMinutes] = useState<number>();
  const minutes = chosenMinutes ?? Math.max(MINUTES.min, firstMinutes ?? USUAL_MINUTES);
  const [problem, setProblem] = useState<string | null>(null);
  const proposal = useProposal(game, minutes);
  const label = proposal && (proposal.fits ? labelFor?.(proposal) : t('pacing.useQuickest'));
  // The sheet grows upward, so the stepper stays under the thumb while the proposal above it changes.
  return (
    <>
      <ProposalCard proposal={proposal} minutes={minutes} />
      <RowsCard>
        <Stepper
          {...MINUTES}
          label={minutesLabel}
          value={minutes}
          onChange={setMinutes}
          onProblem={setProblem}
        />
      </RowsCard>
      {onDrop && <Button small tone="quiet" label={t('pacing.noLimit')} onPress={onDrop} />}
      <Button
        label={label ?? t('pacing.use')}
        disabled={!proposal || problem !== null}
        onPress={() => proposal && onUse(proposal, minutes)}
      />
    </>
  );
}

/** Asks how much time there is, and proposes clocks and a pace for it. */
export function PlanSheet({ title, subtitle, onClose, children, ...planner }: Props): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {children}
      <Planner {...planner} />
    </Sheet>
  );
}
