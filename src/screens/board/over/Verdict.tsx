import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear, Medal, ReadAloudCard, Text } from '../../../components/kit';
import { paragraph } from '../../../engine/messages/phrase';
import type { EndingView } from '../../../engine/view/types';
import { t, words } from '../../../services/words';
import { space } from '../../../theme';
import { tintOf } from '../StoryLine';

/** `ending` is null while secrets are hidden. */
export function Verdict({ ending }: { ending: EndingView | null }): ReactElement {
  const win = ending?.winner ? ending.wins[0] : undefined;
  return (
    <>
      <View style={styles.hero}>
        <Appear motion="pop">
          <Medal icon={win?.icon ?? 'flag-checkered'} color={tintOf(win?.team ?? null)} size={88} />
        </Appear>
        <Text variant="display" role="heading" aria-level={2} center style={styles.headline}>
          {ending ? words(ending.headline) : t('board.decided')}
        </Text>
        {!ending && <Text center>{t('board.hiddenEnding')}</Text>}
      </View>
      {ending && <ReadAloudCard compact words={words(paragraph(ending.say))} />}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.sm, paddingTop: space.xl },
  headline: { fontSize: 30, lineHeight: 36 },
});
