import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, Row, Text } from '../../../components/kit';
import { ClockRing } from '../../../components/timer';
import { paragraph } from '../../../engine/messages/phrase';
import type { OptionView, PromptView } from '../../../engine/view/types';
import { t, words } from '../../../services/words';
import { colors, space } from '../../../theme';
import { SMALL_PRINT } from '../StoryLine';
import { roleOptions, type StepProps } from './options';
import { LaterSpeech, PrivateNotes, Signals, Speech } from './parts';
import { RoleChoices } from './RoleChoices';
import { Tally } from './Tally';

interface Props extends StepProps {
  chosen: OptionView | undefined;
  compact: boolean;
}

export function DayScript({ board, prompt, chosen, compact }: Props): ReactElement {
  const notes = <PrivateNotes lines={prompt.notes} viewer={board.viewer} />;
  const crowded = prompt.notes.length + roleOptions(prompt).length > 0;
  if (chosen) {
    return (
      <>
        {prompt.tally ? (
          <Tally board={board} prompt={prompt} tally={prompt.tally} />
        ) : (
          <Instruction board={board} prompt={prompt} chosen={chosen} />
        )}
        <Signals signals={prompt.gestures} />
        {!prompt.tally && chosen.id !== 'accuse' && notes}
      </>
    );
  }
  return (
    <>
      {prompt.kind === 'defense' ? (
        <Defense prompt={prompt} />
      ) : (
        <Speech words={words(paragraph(prompt.say))} compact={compact || crowded} />
      )}
      <LaterSpeech line={prompt.sayAfter} />
      <Notice tone="info" text={board.day && words(paragraph(board.day.notices))} />
      <RoleChoices prompt={prompt} />
      {notes}
    </>
  );
}

function Defense({ prompt }: { prompt: PromptView }): ReactElement {
  return (
    <Row gap={space.md}>
      <ClockRing preset="defense" size={52} />
      <View style={styles.fill}>
        <Text
          variant="label"
          {...SMALL_PRINT}
          color={colors.cream}
          role="heading"
          aria-level={2}
          aria-live="polite"
        >
          {words(prompt.title)}
        </Text>
        <Speech words={words(paragraph(prompt.say))} compact />
      </View>
    </Row>
  );
}

function Instruction({ board, prompt: { pick }, chosen }: StepProps & { chosen: OptionView }): ReactElement {
  const names = board.tiles.filter(({ picked }) => picked).map(({ name }) => name);
  const left = pick ? pick.count - pick.picked : 0;
  const ask = pick?.picked ? 'board.tapMore' : 'board.tapPlayers';
  return (
    <View>
      <Text variant="heading" role="heading" aria-level={2}>
        {words(chosen.label)}
      </Text>
      <Text aria-live="polite">
        {left > 0
          ? t(ask, { count: left })
          : names.length > 0
            ? t('board.youPicked', { names })
            : t('board.confirmBelow')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
