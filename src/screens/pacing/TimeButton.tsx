import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, LikelySheet, useSheetSwitch } from '../../components/kit';
import type { Seating } from '../../engine/seating';
import { t } from '../../services/words';
import { useSeating, useSetUpCollection } from '../../stores/seating';
import { useSettings } from '../../stores/settings';
import { PlanSheet } from './PlanSheet';

interface Props extends Pick<Seating, 'roleIds' | 'timing'> {
  disabled: boolean;
}

/** Beside Begin: the time that the table has for this game. */
export function TimeButton({ roleIds, timing, disabled }: Props): ReactElement {
  const { index } = useSetUpCollection();
  const rules = useSettings((settings) => settings.houseRules);
  const sheet = useSheetSwitch();
  const players = roleIds.length;
  const planned = timing && { minutes: timing.plan.minutes };

  function keep(next: Seating['timing']): void {
    useSeating.getState().change((seating) => ({ ...seating, timing: next }));
    sheet.close();
  }

  return (
    <>
      <Button
        small
        tone="quiet"
        icon="timer-sand"
        label={planned ? t('pacing.shortMinutes', planned) : t('pacing.time')}
        disabled={disabled}
        style={styles.button}
        {...sheet.opening()}
      />
      <LikelySheet of={sheet}>
        <PlanSheet
          title={t('pacing.setUpTitle')}
          subtitle={t('pacing.thisGameOnly')}
          game={{ deck: { roleIds, index, rules }, progress: { phase: 'night', alive: players } }}
          minutesLabel={t('pacing.minutes')}
          firstMinutes={planned?.minutes}
          onUse={({ clocks, doubleUntil }, minutes) =>
            keep({ plan: { ...clocks, minutes }, doubleUntil, players })
          }
          onDrop={timing ? () => keep(null) : undefined}
          onClose={sheet.close}
        />
      </LikelySheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 96 } });
