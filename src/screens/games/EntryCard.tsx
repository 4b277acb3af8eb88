import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Medal, SwipeToDelete, Text } from '../../components/kit';
import { colors } from '../../theme';
import type { Emblem } from './winners';

interface Props {
  emblem: Emblem;
  details: readonly string[];
  /** Marks the entry that the screen's big button opens. */
  next?: boolean;
  onOpen: () => void;
  onDelete: () => Promise<unknown>;
}

/** A game or a set-up on the Game tab. */
export function EntryCard({ emblem, details, next, onOpen, onDelete }: Props): ReactElement {
  return (
    <SwipeToDelete
      label={[emblem.label, ...details].join(', ')}
      selected={next}
      onOpen={onOpen}
      onDelete={async () => void (await onDelete())}
    >
      <Medal icon={emblem.icon} color={emblem.color} size={46} />
      <View style={styles.words}>
        <Text variant="heading">{emblem.label}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption">
            {detail}
          </Text>
        ))}
      </View>
      <Icon name="chevron-right" color={colors.muted} />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
