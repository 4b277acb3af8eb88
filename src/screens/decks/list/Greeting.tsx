import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LikelySheet, Pill, Row, Text, useSheetSwitch } from '../../../components/kit';
import { WolfOverVillage, Wordmark } from '../../../components/scenery';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { t } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';
import { maxTextScale } from '../../../theme';
import { ReadyMadeSheet } from '../builder/ReadyMadeSheet';

/** What a new user sees first, in the place of the list of decks. */
export function Greeting(): ReactElement {
  const navigation = useAppNavigation();
  const openBuilder = useBuilder((builder) => builder.open);
  const readyMade = useSheetSwitch();

  function browse(): void {
    openBuilder();
    readyMade.open();
  }

  /** The form lies under the cards, so that Back leads to it. */
  function showCards(): void {
    navigation.navigate('DeckBuilder');
    navigation.navigate('DeckResult');
  }

  return (
    <>
      <View style={styles.title}>
        <Wordmark width={260} />
        <Text center maxFontSizeMultiplier={maxTextScale.title}>
          {t('decks.tagline')}
        </Text>
      </View>
      <WolfOverVillage />
      <View>
        <Text variant="title" role="heading" aria-level={2} center>
          {t('decks.none')}
        </Text>
        <Text center>{t('decks.noneHint')}</Text>
      </View>
      <Row wrap style={styles.ways}>
        <Pill label={t('readyMade.title')} onPress={browse} style={styles.way} />
        <Pill
          label={t('decks.howToModerate')}
          onPress={() => navigation.navigate('HowToModerate')}
          style={styles.way}
        />
      </Row>
      <LikelySheet of={readyMade}>
        <ReadyMadeSheet onChosen={showCards} onClose={readyMade.close} />
      </LikelySheet>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 0.2, alignItems: 'center', justifyContent: 'flex-end' },
  ways: { justifyContent: 'center' },
  way: { paddingHorizontal: 10 },
});
