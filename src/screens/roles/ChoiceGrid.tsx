import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill, Row, RowLabel } from '../../components/kit';
import { space } from '../../theme';

interface Props<Value> {
  label: string;
  choices: readonly { value: Value; label: string; icon?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice out of more than fit on a line, two to a row. */
export function ChoiceGrid<Value>({ label, choices, value, onChange }: Props<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <RowLabel label={label} />
      <Row wrap role="radiogroup" aria-label={label}>
        {choices.map((choice) => (
          <Pill
            key={choice.label}
            role="radio"
            label={choice.label}
            icon={choice.icon}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
            style={styles.choice}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm, paddingTop: 10, paddingBottom: space.md },
  choice: { flexGrow: 1, minWidth: '48%', paddingHorizontal: space.sm },
});
