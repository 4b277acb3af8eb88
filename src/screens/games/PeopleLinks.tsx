import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { cardStyle, Icon, Row, Tap, Text } from '../../components/kit';
import { EMBLEMS } from '../../data/emblems';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { t } from '../../services/words';
import { maxTextScale, shaded, space, tints } from '../../theme';

const LINKS = [
  { screen: 'Standings', label: 'people.standings', icon: EMBLEMS.trophy, tint: tints.neutral },
  { screen: 'People', label: 'people.title', icon: EMBLEMS.people, tint: tints.village },
] as const;

export function PeopleLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row wrap>
      {LINKS.map(({ screen, label, icon, tint }) => (
        <Tap
          key={screen}
          aria-label={t(label)}
          onPress={() => navigation.navigate(screen)}
          style={[cardStyle, shaded(tint), styles.link]}
        >
          <Icon name={icon} size={28} color={tint.ink} />
          <Text variant="heading" maxFontSizeMultiplier={maxTextScale.control} style={styles.label}>
            {t(label)}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 18 },
  link: {
    flexGrow: 1,
    minWidth: '46%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
});
