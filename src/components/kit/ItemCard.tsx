import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  title: string;
  /** What a screen reader says after the title. */
  summary: string;
  badge: ReactElement;
  selected?: boolean;
  locked?: boolean;
  deleteLabel: string;
  onOpen: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Something saved, which can be opened or deleted: a deck, a game or a set-up. */
export function ItemCard(props: Props): ReactElement {
  return (
    <Card selected={props.selected} style={styles.card}>
      <Tap
        aria-label={`${props.title}, ${props.summary}`}
        locked={props.locked}
        onPress={props.onOpen}
        style={styles.opener}
      >
        <View style={styles.words}>
          <Text variant="heading">{props.title}</Text>
          {props.children}
        </View>
        {props.badge}
      </Tap>
      <IconButton
        bare
        icon="trash-can-outline"
        label={props.deleteLabel}
        locked={props.locked}
        onPress={props.onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: space.xs },
  opener: {
    flex: 1,
    // The title is read first, and the badge is seen first.
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
  words: { flex: 1 },
});
