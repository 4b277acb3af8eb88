import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { chosenRim, colors, goldRim, radius, space } from '../../theme';

interface Props extends ViewProps {
  selected?: boolean;
}

/** For a `Tap` that looks like a card. */
export const { cardStyle } = StyleSheet.create({
  cardStyle: {
    ...goldRim,
    padding: 14,
    gap: space.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    boxShadow: 'inset 0 36px 36px -24px rgba(70,92,200,0.26), 0 4px 12px rgba(0,0,0,0.25)',
  },
});

export function Card({ selected, style, ...rest }: Props): ReactElement {
  return <View style={[cardStyle, selected && chosenRim, style]} {...rest} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** A card of rows with a line between each. */
export function RowsCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.line },
  rows: { paddingVertical: space.xs, gap: 0 },
});
