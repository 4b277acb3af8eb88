import { ask } from '../../components/kit';
import type { SetUpChange } from '../../engine/seating';
import { t, words } from '../../services/words';
import { useSeating } from '../../stores/seating';
import { changeSetUp } from '../../stores/setUpChanges';

const QUESTIONS = {
  add: 'changeDeal',
  seatList: 'changeDeal',
  drop: 'changeDeal',
  switch: 'switch',
  shuffle: 'shuffle',
  swap: 'swap',
  rebalance: 'rebalance',
  start: 'replace',
  playAgain: 'replace',
} as const;

/** Makes a change to the set-up, after a question if it reaches further than was asked. */
export function requestChange(change: SetUpChange, alongside?: () => void): Promise<boolean> {
  const question = QUESTIONS[change.type];
  return changeSetUp(
    change,
    (consequences) =>
      ask({
        title: t(`seating.${question}Title`),
        message: consequences.map(words).join('\n\n'),
        confirmLabel: t(`seating.${question}`),
        danger: question === 'replace',
      }),
    alongside,
  );
}

/** Asks first, and tells whether the set-up was discarded. */
export async function discardSetUp(): Promise<boolean> {
  const sure = await ask({
    title: t('seating.discardTitle'),
    message: t('seating.discardMessage'),
    confirmLabel: t('common.discard'),
    danger: true,
  });
  if (sure) useSeating.getState().discard();
  return sure;
}
