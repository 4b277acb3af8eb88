import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Card, Row, RowsCard, Segmented, Stepper, SwitchRow, Text, TextField } from '../../components/kit';
import { TEAM_NAMES } from '../../data/catalog';
import { TEAMS } from '../../data/types';
import { describeCustomRole, MAX_ROLE_WEIGHT, needsCall, usualWords, wakingOf } from '../../engine/catalog';
import { signed } from '../../engine/deck';
import { space } from '../../theme';
import { ChoiceGrid } from './ChoiceGrid';
import { IconField } from './IconField';
import type { RoleEditor } from './useRoleEditor';

const TEAM_CHOICES = TEAMS.map((team) => ({ value: team, label: TEAM_NAMES[team] }));

const POWER_CHOICES = [
  { value: 'none', label: 'None', icon: 'sleep' },
  { value: 'kill', label: 'Kill', icon: 'knife' },
  { value: 'protect', label: 'Protect', icon: 'shield' },
  { value: 'inspect', label: 'Inspect', icon: 'eye' },
  { value: 'mark', label: 'Mark', icon: 'bookmark' },
  { value: 'revenge', label: 'Revenge', icon: 'bow-arrow' },
] as const;

const WAKING_CHOICES = [
  { value: 'never', label: 'Never' },
  { value: 'first-night', label: 'First night' },
  { value: 'every-night', label: 'Every night' },
] as const;

interface Props {
  editor: RoleEditor;
}

export function IdentityFields({ editor, nameRef }: Props & { nameRef: Ref<TextInput> }): ReactElement {
  const { form, change, problems } = editor;
  return (
    <Card>
      <Row gap={space.md} style={styles.identity}>
        <IconField role={form} onChange={(icon) => change({ icon })} />
        <TextField
          ref={nameRef}
          label="Name"
          value={form.name}
          onChangeText={(name) => change({ name })}
          error={problems.name}
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.name}
        />
      </Row>
      <Text>{describeCustomRole(form)}</Text>
    </Card>
  );
}

export function SideFields({ editor: { form, change, setWeightProblem } }: Props): ReactElement {
  return (
    <RowsCard>
      <ChoiceGrid
        label="Team"
        choices={TEAM_CHOICES}
        value={form.team}
        onChange={(team) => change({ team })}
      />
      {form.team === 'werewolf' && (
        <SwitchRow
          label="Hunts with the pack"
          hint={form.hunts ? 'Counts as a wolf' : 'An ally, not a wolf'}
          value={form.hunts}
          onChange={(hunts) => change({ hunts })}
        />
      )}
      <Stepper
        label="Weight"
        hint="Plus helps the village"
        value={form.weight}
        min={-MAX_ROLE_WEIGHT}
        max={MAX_ROLE_WEIGHT}
        format={signed}
        onChange={(weight) => change({ weight })}
        onProblem={setWeightProblem}
      />
    </RowsCard>
  );
}

export function PowerFields({ editor: { form, change, problems } }: Props): ReactElement {
  const waking = wakingOf(form);
  return (
    <RowsCard>
      <ChoiceGrid
        label="Power"
        choices={POWER_CHOICES}
        value={form.power}
        onChange={(power) => change({ power })}
      />
      <Segmented
        label="Wakes by itself"
        options={WAKING_CHOICES.filter(({ value }) => value !== 'never' || !needsCall(form.power))}
        value={waking}
        onChange={(wakes) => change({ wakes })}
      />
      {waking !== 'never' && (
        <TextField
          label="Words to read"
          hint="You say these after “open your eyes.”"
          placeholder={usualWords(form.power)}
          value={form.words}
          onChangeText={(words) => change({ words })}
          error={problems.words}
          multiline
          submitBehavior="blurAndSubmit"
          style={styles.words}
        />
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'flex-start' },
  name: { flex: 1 },
  words: { paddingVertical: space.md },
});
