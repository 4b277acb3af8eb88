import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadAloudCard, Row, Tag, Text } from '../../../components/kit';
import type { BoardView, EndingView } from '../../../engine';
import { paragraph } from '../../../engine/messages';
import { quoted, t, words } from '../../../services/words';
import { useSettings } from '../../../stores/settings';
import { colors, fitText, fonts, maxTextScale, space } from '../../../theme';
import type { Mood } from './Finale';

interface Props {
  board: BoardView;
  mood: Mood;
  width: number;
}

/** The wins that the headline leaves out. */
function OtherWins({
  ending,
  tiles,
}: {
  ending: EndingView;
  tiles: BoardView['tiles'];
}): ReactElement | null {
  const wins = ending.wins.slice(ending.winner ? 1 : 0);
  if (wins.length === 0) return null;
  return (
    <Row wrap gap={6} style={styles.others}>
      {wins.map(({ title, icon, players }, index) => {
        const names = tiles.filter(({ id }) => players.includes(id)).map(({ name }) => name);
        return (
          <Tag key={index} icon={icon} color={colors.cream} label={t('over.otherWin', { title, names })} />
        );
      })}
    </Row>
  );
}

function Account({ ending, mood }: { ending: EndingView | null; mood: Mood }): ReactElement | null {
  const style = useSettings(({ scriptStyle }) => scriptStyle);
  if (!ending) return <Text center>{t('over.hidden')}</Text>;
  const speech = words(paragraph(style === 'story' ? ending.story : ending.say));
  if (mood === 'silent') return <ReadAloudCard compact words={speech} style={styles.card} />;
  if (mood === 'fresh') {
    return (
      <Text center style={styles.speech}>
        {quoted(speech)}
      </Text>
    );
  }
  const reason = ending.winner && (ending.reason ?? ending.wins[0]?.reason);
  return reason ? <Text center>{words(reason)}</Text> : null;
}

/** The result in words. `board.ending` is null while secrets are hidden. */
export function Verdict({ board: { ending, tiles }, mood, width }: Props): ReactElement {
  const headline = ending ? words(ending.headline) : t('over.decided');
  const { fontSize } = fitText(headline, { width, lines: 1, largest: 38, smallest: 26 });
  return (
    <View style={styles.verdict}>
      <Text
        variant="display"
        role="heading"
        aria-level={2}
        center
        maxFontSizeMultiplier={maxTextScale.title}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
      >
        {headline}
      </Text>
      <Account ending={ending} mood={mood} />
      {ending && mood !== 'silent' && <OtherWins ending={ending} tiles={tiles} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // It stands on the ground at the foot of the village.
  verdict: { gap: 2, marginTop: -space.xl },
  card: { marginTop: space.sm },
  speech: { fontFamily: fonts.speech, lineHeight: 20 },
  others: { justifyContent: 'center', marginTop: space.xs },
});
