import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadAloudCard, SecretCard, useScreenfulFirst } from '../../../components/kit';
import { paragraph } from '../../../engine/messages/phrase';
import type { PromptView } from '../../../engine/view/types';
import { t, words } from '../../../services/words';
import { space } from '../../../theme';
import { CuedScroll } from '../CuedScroll';
import { StoryLine } from '../StoryLine';
import type { CardRoom } from '../table/layout';
import { LONG_SPEECH } from './parts';

interface Props {
  prompt: PromptView;
  room: CardRoom;
  narrow: boolean;
}

/** What to tell the table, and under it, why each player lived or died. */
export function DawnCards({ prompt, room, narrow }: Props): ReactElement {
  const speech = words(paragraph(prompt.say));
  const secrets = useScreenfulFirst(prompt.notes);
  return (
    <View role="region" aria-label={t('board.step')} style={{ maxHeight: room.height }}>
      <CuedScroll more={t('board.more')} contentStyle={styles.cards}>
        <ReadAloudCard live words={speech} compact={narrow || speech.length > LONG_SPEECH} />
        <SecretCard>
          {secrets.map((line, index) => (
            <StoryLine key={index} line={line} />
          ))}
        </SecretCard>
      </CuedScroll>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.sm } });
