import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Row, Text } from '../../../components/kit';
import { EMBLEMS } from '../../../data/emblems';
import type { Contents, Thing } from '../../../services/backup/holdings';
import { t } from '../../../services/words';
import { colors, goldRim, radius, space } from '../../../theme';

const ICONS: Record<Thing, string> = {
  decks: EMBLEMS.cards,
  games: EMBLEMS.moon,
  people: 'account',
  groups: EMBLEMS.people,
  faces: 'camera-account',
  customRoles: 'feather',
  taughtCards: 'qrcode-scan',
  box: 'package-variant',
  seating: EMBLEMS.shuffle,
};

const TILE_WIDTH = 136;

/** A tile for each thing that there is any of. */
export function ContentsGrid({
  contents,
  ifEmpty,
}: {
  contents: Contents;
  ifEmpty?: string;
}): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const things = (Object.keys(ICONS) as Thing[]).filter((thing) => contents[thing]);
  if (things.length === 0) return ifEmpty ? <Text variant="strong">{ifEmpty}</Text> : null;
  return (
    <Row wrap style={styles.grid}>
      {things.map((key) => {
        const count = contents[key] ?? 0;
        const tile = { thing: t(`backup.thing.${key}`, { count }), count };
        return (
          <Row
            key={key}
            accessible
            role="group"
            aria-label={t('backup.counted', tile)}
            style={[styles.tile, { flexBasis: TILE_WIDTH * fontScale }]}
          >
            <Icon name={ICONS[key]} size={28} color={colors.cream} />
            <View style={styles.words}>
              <Text variant="heading">{t('backup.count', tile)}</Text>
              <Text variant="caption">{tile.thing}</Text>
            </View>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    ...goldRim,
    flexGrow: 1,
    flexShrink: 1,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
});
