import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row } from '../../../components/kit';
import type { CardCount } from '../../../engine/deck';
import { useBuilder } from '../../../stores/builder';
import { colors } from '../../../theme';

interface Props {
  card: CardCount;
  onSwap: () => void;
}

export function CardControls({ card: { role, count }, onSwap }: Props): ReactElement {
  const pinned = useBuilder((builder) => builder.draft.requiredRoleIds.includes(role.id));
  const pin = useBuilder((builder) => builder.pin);
  return (
    <Row gap={0} style={styles.controls}>
      <IconButton
        bare
        role="checkbox"
        aria-checked={pinned}
        accessibilityHint="A pinned role stays when you generate again"
        icon={pinned ? 'pin' : 'pin-outline'}
        color={pinned ? colors.orange : undefined}
        label={`Pin ${role.name}`}
        onPress={() => pin(role.id, pinned ? 0 : count)}
      />
      <IconButton bare icon="swap-horizontal" label={`Swap ${role.name}`} onPress={onSwap} />
    </Row>
  );
}

const styles = StyleSheet.create({ controls: { marginRight: -10 } });
