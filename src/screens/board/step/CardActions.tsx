import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/kit';
import type { OptionView } from '../../../engine/view/types';
import { t, words } from '../../../services/words';
import { askToLeavePhase, backLabel } from '../sheets/rewinding';
import { answerWith, endDay, isDaytime, standingOption, toggleOption, type StepProps } from './options';
import { RoleChoices } from './RoleChoices';
import { useDiscussion } from './useDiscussion';

interface Props extends StepProps {
  chosen: OptionView | undefined;
}

interface Action {
  label: string;
  icon?: string;
  disabled?: boolean;
  onPress: () => void;
}

function dayActions({ board, prompt, chosen }: Props, discussing: boolean): Action[] {
  if (chosen) return [{ label: t('common.cancel'), onPress: () => toggleOption(prompt, chosen) }];
  const defense = prompt.kind === 'defense';
  const options = (defense ? (['tally'] as const) : (['accuse', 'eliminate'] as const)).flatMap(
    (id) => standingOption(prompt, id) ?? [],
  );
  return [
    ...options.map((option) => ({
      label: words(option.label),
      disabled: option.barred !== null,
      onPress: () => toggleOption(prompt, option),
    })),
    ...(defense || discussing ? [{ label: t('day.end'), onPress: () => endDay({ board, prompt }) }] : []),
  ];
}

function eveningActions({ board, prompt }: Props): Action[] {
  if (prompt.kind === 'opening')
    return prompt.options.map(({ id, label }) => ({
      label: words(label),
      onPress: () => answerWith(prompt, id),
    }));
  if (prompt.kind !== 'nightfall' || board.round === 1) return [];
  return [{ label: backLabel(board), icon: 'history', onPress: askToLeavePhase }];
}

/** The lesser buttons, pinned at the foot of the step card. */
export function CardActions(props: Props): ReactElement {
  const discussing = useDiscussion(props.board) !== null;
  const actions = isDaytime(props.prompt) ? dayActions(props, discussing) : eveningActions(props);
  if (actions.length === 0) return <RoleChoices prompt={props.prompt} />;
  return (
    <Row gap={6}>
      {actions.map((action, index) => (
        <Button key={index} oneLine small tone="quiet" style={styles.action} {...action} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
