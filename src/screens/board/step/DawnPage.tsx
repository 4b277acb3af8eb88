import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadAloudCard, Row, SecretCard } from '../../../components/kit';
import type { PromptView, TileView } from '../../../engine/view/types';
import { space } from '../../../theme';
import { CuedScroll } from '../CuedScroll';
import { StoryLine } from '../StoryLine';
import { Tile } from '../table/Tile';
import { designTile } from '../table/tileDesign';

interface Props {
  prompt: PromptView;
  tiles: readonly TileView[];
  narrow: boolean;
}

const DESIGN = designTile({ width: 84, height: 106 }, false);

export function DawnPage({ prompt, tiles, narrow }: Props): ReactElement {
  return (
    <CuedScroll more="More" contentStyle={styles.page}>
      <View role="region" aria-label="Step" style={styles.cards}>
        <ReadAloudCard words={prompt.say.join(' ')} compact={narrow} />
        <SecretCard>
          {prompt.secrets.map((line, index) => (
            <StoryLine key={index} line={line} />
          ))}
        </SecretCard>
      </View>
      <Row wrap style={styles.fallen}>
        {tiles
          .filter(({ unannounced }) => unannounced)
          .map((tile) => (
            <Tile key={tile.seat} tile={stillFaced(tile)} design={DESIGN} />
          ))}
      </Row>
    </CuedScroll>
  );
}

/** Keeps the face of one who has just died, since the moderator must find them in the circle. */
function stillFaced(tile: TileView): TileView {
  const dies = {
    kind: 'dies',
    icon: 'skull',
    team: 'werewolf',
    label: 'dies',
    explanation: '',
    secret: true,
  } as const;
  return { ...tile, life: 'alive', badges: [dies] };
}

const styles = StyleSheet.create({
  page: { gap: space.md, paddingVertical: 6 },
  cards: { gap: 10 },
  fallen: { justifyContent: 'center' },
});
