import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components/kit';
import { EMBLEMS } from '../../../data/emblems';
import type { Standing } from '../../../engine/people';
import { t } from '../../../services/words';
import { colors, goldRim, maxTextScale, radius, shaded, space, tints } from '../../../theme';
import { PersonFace } from '../PersonFace';
import { FittedName } from '../PersonTile';
import { StandingLink } from './StandingRow';

const STEP_WIDTH = 92;
const TOP_STEP_HEIGHT = 92;
const STEP_DROP = 24;
const FACE = 56;
const CAPTION = 23;

function Step({ standing }: { standing: Standing }): ReactElement {
  const { person, place, wins } = standing;
  const step = TOP_STEP_HEIGHT - (place - 1) * STEP_DROP;
  // It reaches under the face and the step.
  const reach = {
    marginTop: -FACE,
    paddingTop: FACE,
    marginBottom: -step - CAPTION,
    paddingBottom: step + CAPTION,
  };
  return (
    <View style={styles.column}>
      <View aria-hidden style={styles.over}>
        {place === 1 && <Icon name={EMBLEMS.crown} size={26} color={colors.cream} />}
        <PersonFace person={person} size={FACE} />
      </View>
      <StandingLink standing={standing} style={[styles.link, reach]}>
        <FittedName name={person.name} width={STEP_WIDTH - 8} />
      </StandingLink>
      <View aria-hidden style={styles.over}>
        <Text variant="caption" center color={colors.soft} maxFontSizeMultiplier={maxTextScale.control}>
          {t('people.winCount', { count: wins })}
        </Text>
        <View style={[styles.step, { height: step }]}>
          <Text variant="title" center color={colors.cream} allowFontScaling={false}>
            {place}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** Up to three, with the first in the middle. Those who tie stand equally high. */
export function Podium({ places: [first, second, third] }: { places: readonly Standing[] }): ReactElement {
  return (
    <View style={styles.podium}>
      {[second, first, third].map((standing, at) => standing && <Step key={at} standing={standing} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.xs,
    paddingBottom: 10,
  },
  column: { flex: 1, maxWidth: STEP_WIDTH + space.md, gap: 3 },
  link: { alignItems: 'center', borderRadius: radius.lg },
  over: { zIndex: 1, alignItems: 'center', gap: 3, pointerEvents: 'none' },
  step: {
    ...goldRim,
    ...shaded(tints.plain),
    alignSelf: 'stretch',
    paddingTop: space.xs,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
});
