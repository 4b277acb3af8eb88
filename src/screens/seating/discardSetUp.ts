import { ask } from '../../components/kit';
import { t } from '../../services/words';
import { useSeating } from '../../stores/seating';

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
