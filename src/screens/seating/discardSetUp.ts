import { ask } from '../../components/kit';
import { useSeating } from '../../stores/seating';

/** Asks first, and tells whether the set-up was discarded. */
export async function discardSetUp(): Promise<boolean> {
  const sure = await ask({
    title: 'Discard this setup?',
    message: 'Its deal, names and photos will be deleted.',
    confirmLabel: 'Discard',
    danger: true,
  });
  if (sure) useSeating.getState().discard();
  return sure;
}
