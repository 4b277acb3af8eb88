import type { ReactElement } from 'react';
import { Button, Screen, SecretCard, Text } from '../../components/kit';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { t } from '../../services/words';
import { Topic } from './Topic';

export function HowToModerateScreen(): ReactElement {
  const { goBack } = useAppNavigation();
  return (
    <Screen back title={t('help.howTo')} footer={<Button label={t('help.gotIt')} onPress={goBack} />}>
      <Topic icon="account-group" title={t('help.gameTitle')} text={t('help.game')} />
      <Topic icon="cards" title={t('help.dealTitle')} text={t('help.deal')} />
      <Topic icon="weather-night" title={t('help.nightTitle')} text={t('help.night')}>
        <Text variant="speech">{t('help.spokenSample')}</Text>
        <SecretCard compact>
          <Text>{t('help.secretSample')}</Text>
        </SecretCard>
      </Topic>
      <Topic icon="weather-sunset-up" title={t('help.dawnTitle')} text={t('help.dawn')} />
      <Topic icon="white-balance-sunny" title={t('help.dayTitle')} text={t('help.day')} />
      <Topic icon="trophy" title={t('help.endTitle')} text={t('help.end')} />
      <Topic icon="lightbulb-on" title={t('help.habitsTitle')} text={t('help.habits')} />
    </Screen>
  );
}
