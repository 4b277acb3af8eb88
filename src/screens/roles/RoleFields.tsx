import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import {
  Card,
  Notice,
  Row,
  RowsCard,
  Segmented,
  Stepper,
  SwitchRow,
  Text,
  TextField,
} from '../../components/kit';
import { CUSTOM_POWERS, CUSTOM_WAKINGS, TEAMS } from '../../data/types';
import {
  describeCustomRole,
  MAX_ROLE_WEIGHT,
  needsCall,
  usualWords,
  wakingOf,
  weightWarning,
} from '../../engine/catalog';
import { signed } from '../../engine/deck';
import { paragraph } from '../../engine/messages';
import { t, words } from '../../services/words';
import { space } from '../../theme';
import { ChoiceGrid } from './ChoiceGrid';
import { EmblemField } from './EmblemField';
import type { RoleEditor } from './useRoleEditor';

const POWER_ICONS = {
  none: 'sleep',
  kill: 'knife',
  protect: 'shield',
  inspect: 'eye',
  mark: 'bookmark',
  revenge: 'bow-arrow',
};

interface Props {
  editor: RoleEditor;
}

export function IdentityFields({ editor, nameRef }: Props & { nameRef: Ref<TextInput> }): ReactElement {
  const { form, change, problems } = editor;
  return (
    <Card>
      <Row gap={space.md} style={styles.identity}>
        <EmblemField role={form} onChange={(icon) => change({ icon })} />
        <TextField
          ref={nameRef}
          label={t('roleScreens.name')}
          value={form.name}
          onChangeText={(name) => change({ name })}
          error={problems.name && words(problems.name)}
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.name}
        />
      </Row>
      <Text>{words(paragraph(describeCustomRole(form)))}</Text>
    </Card>
  );
}

export function SideFields({ editor: { form, change, setWeightProblem } }: Props): ReactElement {
  const warning = weightWarning(form);
  return (
    <RowsCard>
      <ChoiceGrid
        label={t('roleScreens.team')}
        choices={TEAMS.map((value) => ({ value, label: t(`team.${value}`) }))}
        value={form.team}
        onChange={(team) => change({ team })}
      />
      {form.team === 'werewolf' && (
        <SwitchRow
          label={t('roleScreens.hunts')}
          hint={t(form.hunts ? 'roleScreens.isWolf' : 'roleScreens.isAlly')}
          value={form.hunts}
          onChange={(hunts) => change({ hunts })}
        />
      )}
      <Stepper
        label={t('roleScreens.weight')}
        hint={t('roleScreens.weightHint')}
        value={form.weight}
        min={-MAX_ROLE_WEIGHT}
        max={MAX_ROLE_WEIGHT}
        format={signed}
        onChange={(weight) => change({ weight })}
        onProblem={setWeightProblem}
      />
      {warning && (
        <View style={styles.padded}>
          <Notice tone="warning" text={words(warning)} />
        </View>
      )}
    </RowsCard>
  );
}

export function PowerFields({ editor: { form, change, problems } }: Props): ReactElement {
  const waking = wakingOf(form);
  const wakings = CUSTOM_WAKINGS.filter((value) => value !== 'never' || !needsCall(form.power));
  return (
    <RowsCard>
      <ChoiceGrid
        label={t('roleScreens.power')}
        choices={CUSTOM_POWERS.map((value) => ({
          value,
          label: t(`roleScreens.power.${value}`),
          icon: POWER_ICONS[value],
        }))}
        value={form.power}
        onChange={(power) => change({ power })}
      />
      <Segmented
        label={t('roleScreens.wakes')}
        options={wakings.map((value) => ({ value, label: t(`roleScreens.wakes.${value}`) }))}
        value={waking}
        onChange={(wakes) => change({ wakes })}
      />
      {waking !== 'never' && (
        <TextField
          label={t('roleScreens.words')}
          hint={t('roleScreens.wordsHint')}
          placeholder={words(usualWords(form.power))}
          value={form.words}
          onChangeText={(typed) => change({ words: typed })}
          error={problems.words && words(problems.words)}
          multiline
          submitBehavior="blurAndSubmit"
          style={styles.padded}
        />
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'flex-start' },
  name: { flex: 1 },
  padded: { paddingVertical: space.md },
});
