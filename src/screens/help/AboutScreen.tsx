import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import emblem from '../../assets/images/emblem.png';
import { LinkRow, RowsCard, Screen, Text } from '../../components/kit';
import { Wordmark } from '../../components/scenery';
import { EMBLEMS } from '../../data/emblems';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { t } from '../../services/words';
import { space } from '../../theme';
import { Topic } from './Topic';

export function AboutScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <Screen back title={t('help.about')}>
      <View style={styles.masthead}>
        <Image source={emblem} accessibilityLabel={t('help.emblem')} style={styles.emblem} />
        <Wordmark width={200} />
        <Text variant="caption">{t('help.version', { version: Constants.expoConfig?.version ?? '' })}</Text>
      </View>
      <Topic icon="shield-lock" title={t('help.privacyTitle')} text={t('help.privacy')}>
        <Text>{t('help.privacyPeople')}</Text>
        <Text>{t('help.privacyBackup')}</Text>
      </Topic>
      <Topic icon="cards" title={t('help.unofficialTitle')} text={t('help.unofficial')} />
      <Topic icon={EMBLEMS.werewolves} title={t('art.creditTitle')} text={t('art.credit')} />
      <RowsCard>
        <LinkRow icon="scale-balance" label={t('help.openLicenses')} onPress={() => navigate('Licenses')} />
      </RowsCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', paddingBottom: space.sm },
  emblem: { width: 104, height: 104, marginBottom: space.sm },
});
