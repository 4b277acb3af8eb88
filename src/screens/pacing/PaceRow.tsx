// How a running game stands against its time: a row of the board's menu, and the sheet that it opens.
import { useState, type ReactElement } from 'react';
import { LikelySheet, LinkRow, Notice, useSheetSwitch } from '../../components/kit';
import { VILLAGER_ID } from '../../data/catalog';
import { isNight, type Game } from '../../engine';
import {
  lengthsOf,
  minutesLeft,
  punctualityOf,
  type MinutesLeft,
  type Proposal,
  type TimerSettings,
} from '../../engine/timer';
import { t } from '../../services/words';
import { closeSheets } from '../../stores/board';
import { useSettings } from '../../stores/settings';
import { dropPlan, minutesPlayed, planRestOfGame } from '../../stores/timePlan';
import { PlanSheet } from './PlanSheet';
import { usePaceSample, type TimedGame } from './usePaceSample';

function timedGame(game: Game): TimedGame {
  const { setup, state, roles } = game;
  // The table doesn't know a latecomer's card.
  const roleIds = state.players.map(({ id }) => setup.roleIds[id] ?? VILLAGER_ID);
  return {
    deck: { roleIds, index: roles, rules: { ...setup.rules, doubleUntil: state.doubleUntil } },
    progress: { phase: isNight(game) ? 'night' : 'day', alive: state.phaseStart.alive },
  };
}

function useClocksOf({ setup: { plan } }: Game): TimerSettings {
  return { ...useSettings(), ...(plan && lengthsOf(plan)) };
}

function useMinutesLeft(game: Game, wanted: boolean): MinutesLeft | null {
  const clocks = useClocksOf(game);
  const sample = usePaceSample(timedGame(game), wanted ? game.state.doubleUntil : undefined);
  return sample && minutesLeft(sample, clocks);
}

function timePlayed({ setup: { plan } }: Game, played: number): string {
  return plan ? t('pacing.playedOf', { played, minutes: plan.minutes }) : t('pacing.played', { played });
}

export function PaceRow({ game }: { game: Game }): ReactElement {
  const sheet = useSheetSwitch();
  const [played, setPlayed] = useState(minutesPlayed(game));
  const { plan } = game.setup;
  const left = useMinutesLeft(game, plan !== undefined);
  const standing = plan && left && punctualityOf(left, plan.minutes - played);

  function openNow(): void {
    setPlayed(minutesPlayed(game));
    sheet.open();
  }

  return (
    <>
      <LinkRow
        icon="run-fast"
        label={t('pacing.title')}
        hint={timePlayed(game, played)}
        value={standing ? t(`pacing.${standing}`) : undefined}
        prepare={sheet.prepare}
        onPress={openNow}
      />
      <LikelySheet of={sheet}>
        <PaceSheet game={game} played={played} />
      </LikelySheet>
    </>
  );
}

function Forecast({ game }: { game: Game }): ReactElement {
  const left = useMinutesLeft(game, true);
  return <Notice tone="info" text={left && t('pacing.asItGoes', left)} />;
}

function PaceSheet({ game, played }: { game: Game; played: number }): ReactElement {
  const { plan } = game.setup;
  const { dayMs } = useClocksOf(game);

  function labelFor({ clocks, doubleUntil }: Proposal): string {
    const quicker = clocks.dayMs < dayMs || doubleUntil !== game.state.doubleUntil;
    return t(quicker ? 'pacing.quicken' : 'pacing.use');
  }

  function adopt(proposal: Proposal, minutes: number): void {
    closeSheets();
    planRestOfGame(game, proposal, minutes);
  }

  function drop(): void {
    closeSheets();
    dropPlan();
  }

  return (
    <PlanSheet
      title={t('pacing.title')}
      subtitle={timePlayed(game, played)}
      game={timedGame(game)}
      minutesLabel={t('pacing.minutesLeft')}
      firstMinutes={plan && plan.minutes - played}
      labelFor={labelFor}
      onUse={adopt}
      onDrop={plan && drop}
      onClose={closeSheets}
    >
      <Forecast game={game} />
    </PlanSheet>
  );
}
