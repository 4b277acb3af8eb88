import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useScreenAwake } from '../../components/display';
import { EmptyState, Screen } from '../../components/kit';
import { t } from '../../services/words';
import { colors } from '../../theme';

/** A migration that is interrupted starts over, so the phone must neither sleep nor seem stuck. */
export function SlowStartScreen(): ReactElement {
  useScreenAwake();
  return (
    <Screen aboveHomeBar>
      <EmptyState icon="update" title={t('storage.opening')} message={t('storage.openingDetail')}>
        <ActivityIndicator aria-hidden size="large" color={colors.cream} />
      </EmptyState>
    </Screen>
  );
}
