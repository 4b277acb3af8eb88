import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear, Icon, ReadAloudCard, Text } from '../../../components/kit';
import type { EndingView } from '../../../engine/view/types';
import { colors, goldRim, radius, space } from '../../../theme';
import { tintOf } from '../StoryLine';

/** `ending` is null while secrets are hidden. */
export function Verdict({ ending }: { ending: EndingView | null }): ReactElement {
  const win = ending?.winner ? ending.wins[0] : undefined;
  const tint = tintOf(win?.team ?? null);
  return (
    <>
      <View style={styles.hero}>
        <Appear motion="pop" style={[styles.medal, { boxShadow: `0 0 28px ${tint}66` }]}>
          <Icon name={win?.icon ?? 'flag-checkered'} size={50} color={tint} />
        </Appear>
        <Text variant="display" role="heading" aria-level={2} center style={styles.headline}>
          {ending?.headline ?? 'It is decided'}
        </Text>
        {!ending && <Text center>Secrets are hidden. Hold the eye to peek.</Text>}
      </View>
      {ending && <ReadAloudCard compact words={ending.say.join(' ')} />}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.sm, paddingTop: space.xl },
  medal: {
    ...goldRim,
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
  headline: { fontSize: 30, lineHeight: 36 },
});
