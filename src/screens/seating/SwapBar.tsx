import type { ReactElement } from 'react';
import { Button, Text } from '../../components/kit';
import { t } from '../../services/words';
import { colors, maxTextScale } from '../../theme';
import { endSwap, useCardSwap } from './cardSwap';

/** Takes the place of Begin while two cards are being chosen. */
export function SwapBar(): ReactElement {
  const first = useCardSwap((swap) => swap.first);
  return (
    <>
      <Text
        variant="strong"
        color={colors.cream}
        center
        aria-live="polite"
        maxFontSizeMultiplier={maxTextScale.control}
      >
        {first === null ? t('seating.swapFirst') : t('seating.swapSecond', { number: first + 1 })}
      </Text>
      <Button label={t('common.cancel')} tone="quiet" onPress={endSwap} />
    </>
  );
}
