import { memo, useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Appear, Row, RowsCard, Text, textRoom } from '../../../components/kit';
import { RoleRow } from '../../../components/roles';
import { countCards, signed, type CardCount } from '../../../engine/deck';
import type { DeckDraft } from '../../../stores/builder';
import { useRoleIndex } from '../../../stores/customRoles';
import { space } from '../../../theme';

type RenderControls = (card: CardCount) => ReactNode;

interface Props {
  deck: DeckDraft;
  renderControls?: RenderControls;
}

const FIRST_ROWS = 10;

export function CardRows({ deck: { roleIds, showRoleInfo }, renderControls }: Props): ReactElement {
  const index = useRoleIndex();
  const cards = useMemo(() => countCards(roleIds, index), [roleIds, index]);
  const first = cards.slice(0, FIRST_ROWS);
  // A deck for 68 can have 40 rows. Those below the fold follow a moment later, so that no tap waits for them.
  const later = useDeferredValue(cards, []).slice(FIRST_ROWS, cards.length);
  const rows = [...first, ...later.filter(({ role }) => first.every((card) => card.role !== role))];
  return (
    <Appear role="group" aria-label="Cards">
      <RowsCard>
        {rows.map((card) => (
          <CardRow key={card.role.id} {...card} showRoleInfo={showRoleInfo} renderControls={renderControls} />
        ))}
      </RowsCard>
    </Appear>
  );
}

interface RowProps extends CardCount {
  showRoleInfo: boolean;
  renderControls?: RenderControls;
}

const CardRow = memo(function CardRow({ role, count, showRoleInfo, renderControls }: RowProps): ReactElement {
  return (
    <>
      <Row wrap gap={space.xs} style={styles.row}>
        <RoleRow role={role} count={count} detail={signed(role.weight * count)} style={styles.role} />
        {renderControls?.({ role, count })}
      </Row>
      {showRoleInfo && (
        <Text variant="caption" style={styles.description}>
          {role.description}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  // With large text the controls wrap under the name.
  role: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(170) },
  description: { marginTop: -space.sm, paddingLeft: 36, paddingBottom: space.md },
});
