import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import emblem from '../../assets/images/emblem.png';
import { LinkRow, RowsCard, Screen, Text } from '../../components/kit';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { space } from '../../theme';
import { Topic } from './Topic';

export function AboutScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <Screen back title="About">
      <View style={styles.masthead}>
        <Image source={emblem} accessibilityLabel="A wolf howling at the moon" style={styles.emblem} />
        <Text variant="display">Duskcaller</Text>
        <Text variant="caption">Version {Constants.expoConfig?.version}</Text>
      </View>
      <Topic
        icon="shield-lock"
        title="It all stays on this phone"
        text="No account, no ads, no tracking. Duskcaller never sends your decks, games, names or photos anywhere, and asks the phone to leave them out of its backups. Moving straight to a new phone may still copy them."
      />
      <Topic
        icon="cards"
        title="An unofficial companion"
        text="Duskcaller is an unofficial companion to Ultimate Werewolf. The game’s publisher has not made or endorsed it. You need your own cards to play."
      />
      <RowsCard>
        <LinkRow icon="scale-balance" label="Open-source licenses" onPress={() => navigate('Licenses')} />
      </RowsCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', paddingBottom: space.sm },
  emblem: { width: 104, height: 104, marginBottom: space.sm },
});
