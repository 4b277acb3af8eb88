import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CheckRow, Text } from '../../../components/kit';
import { suggestedTarget } from '../../../engine/deck';
import type { Circle, Figures } from '../../../services/storage/types';
import { t, words } from '../../../services/words';
import { space } from '../../../theme';
import { useFigures } from '../useFigures';

type Lean = NonNullable<ReturnType<typeof suggestedTarget>>;

/** At least as many as the suggestion goes by. */
const LATEST_GAMES = 12;

/** Null unless one side keeps winning the circle's games. */
export function useLean(circle: Circle): Lean | null {
  const read = useCallback(
    async (figures: Figures) =>
      suggestedTarget((await figures.latestResults(circle, LATEST_GAMES)).map(({ winner }) => winner)),
    [circle],
  );
  return useFigures(read);
}

interface Props {
  lean: Lean;
  wanted: boolean;
  onChange: (wanted: boolean) => void;
}

export function LeanCard({ lean, wanted, onChange }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="eyebrow">{t('people.thisGroup')}</Text>
      <Text>{words(lean.why)}</Text>
      <CheckRow
        label={t(lean.targetBalance > 0 ? 'people.leanToVillage' : 'people.leanToWolves')}
        value={wanted}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, paddingBottom: space.xs } });
