import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconButton, Tap, Text } from '../../components/kit';
import { colors, radius, space, TOUCH } from '../../theme';
import type { Emblem } from './winners';

interface Props {
  emblem: Emblem;
  details: readonly string[];
  /** Marks the entry that the screen's big button opens. */
  next?: boolean;
  deleteLabel: string;
  onOpen: () => void;
  onDelete: () => void;
}

/** A game or a set-up on the Game tab. */
export function EntryCard({ emblem, details, next, deleteLabel, onOpen, onDelete }: Props): ReactElement {
  return (
    <Card selected={next} style={styles.card}>
      <Tap aria-label={[emblem.label, ...details].join(', ')} onPress={onOpen} style={styles.opener}>
        <View style={styles.medal}>
          <Icon name={emblem.icon} size={24} color={emblem.color} />
        </View>
        <View style={styles.words}>
          <Text variant="strong">{emblem.label}</Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption">
              {detail}
            </Text>
          ))}
        </View>
      </Tap>
      <IconButton bare icon="trash-can-outline" label={deleteLabel} onPress={onDelete} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: space.xs },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
  medal: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
  words: { flex: 1 },
});
