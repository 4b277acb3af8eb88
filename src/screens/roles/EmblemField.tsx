import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, PlayingCard, spreadIn } from '../../components/cards';
import { Icon, LikelySheet, Sheet, useSheetSwitch, useSize } from '../../components/kit';
import { CUSTOM_EMBLEMS } from '../../data/emblems';
import type { Role } from '../../data/types';
import { t } from '../../services/words';
import { colors, litRim, radius, space } from '../../theme';

interface Props {
  role: Pick<Role, 'icon' | 'team'>;
  onChange: (icon: string) => void;
}

const CARD_WIDTH = 76;
const LEAST_CHOICE_WIDTH = 48;

/** The role's card as it will look. A tap offers the other emblems. */
export function EmblemField({ role, onChange }: Props): ReactElement {
  const sheet = useSheetSwitch();

  function choose(icon: string): void {
    onChange(icon);
    sheet.close();
  }

  return (
    <>
      <PlayingCard
        width={CARD_WIDTH}
        tint={role.team}
        icon={role.icon}
        title={t('roleScreens.emblem')}
        aria-label={t('roleScreens.changeEmblem')}
        {...sheet.opening()}
      >
        <View style={styles.pencil}>
          <Icon name="pencil" size={13} color={colors.ink} />
        </View>
      </PlayingCard>
      <LikelySheet of={sheet}>
        <Sheet title={t('roleScreens.pickEmblem')} onClose={sheet.close}>
          <EmblemChoices role={role} onChange={choose} />
        </Sheet>
      </LikelySheet>
    </>
  );
}

function EmblemChoices({ role, onChange }: Props): ReactElement {
  const [size, measured] = useSize();
  const { width } = spreadIn(size?.width ?? 0, LEAST_CHOICE_WIDTH);
  return (
    <View {...measured} role="radiogroup" aria-label={t('roleScreens.emblem')} style={styles.choices}>
      {size &&
        CUSTOM_EMBLEMS.map(({ icon, label }) => (
          <PlayingCard
            key={icon}
            role="radio"
            aria-label={t(label)}
            aria-checked={icon === role.icon}
            width={width}
            tint={role.team}
            icon={icon}
            onPress={() => onChange(icon)}
            style={icon === role.icon && litRim}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pencil: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.cream,
  },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
