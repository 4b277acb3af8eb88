import { useDeferredValue, type ReactElement } from 'react';
import { ask, LinkRow, Notice, RowsCard, Screen, Section, toast } from '../../components/kit';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { SettingSwitch } from '../../components/settings/SettingSwitch';
import { paragraph, phrase } from '../../engine/messages';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSaving } from '../../services/storage/saveQueue';
import { t, words } from '../../services/words';
import { deleteAllData } from '../../stores/lifecycle';
import { colors } from '../../theme';
import { LockScreenAlarm } from './LockScreenAlarm';
import { OwnedSets } from './OwnedSets';
import { TableSettings } from './TableSettings';

export function SettingsScreen(): ReactElement {
  // What lies below the fold is drawn just after the tab has opened.
  const whole = useDeferredValue(true, false);
  const undeleted = useSaving((saving) => saving.undeleted);
  return (
    <Screen title={t('settings.title')}>
      {undeleted && <Notice text={t('settings.notDeletedYet')} />}
      <Languages />
      <MyCards />
      <TableSettings />
      <Sounds />
      {whole && (
        <>
          <Scanning />
          <ThisApp />
          <MyData />
        </>
      )}
    </Screen>
  );
}

/** First, so that it can be found by someone who can't read the rest. */
function Languages(): ReactElement {
  return (
    <Section title={t('language.title')}>
      <RowsCard>
        <LanguageRow setting="language" />
        <LanguageRow setting="tableLanguage" />
      </RowsCard>
    </Section>
  );
}

function MyCards(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <Section title={t('settings.cards')}>
      <RowsCard>
        <OwnedSets />
        <LinkRow icon="package-variant" label={t('settings.box')} onPress={() => navigate('MyBox')} />
        <LinkRow icon="feather" label={t('settings.customRoles')} onPress={() => navigate('CustomRoles')} />
        <LinkRow icon="book-open-variant" label={t('settings.guide')} onPress={() => navigate('RoleGuide')} />
      </RowsCard>
    </Section>
  );
}

function Sounds(): ReactElement {
  return (
    <Section title={t('settings.sounds')}>
      <RowsCard>
        <SettingSwitch
          setting="sound"
          icon="volume-high"
          label={t('settings.sound')}
          hint={t('settings.soundHint')}
        />
        <SettingSwitch
          setting="ambience"
          icon="weather-windy"
          label={t('settings.ambience')}
          hint={t('settings.ambienceHint')}
        />
        <LockScreenAlarm />
      </RowsCard>
    </Section>
  );
}

function Scanning(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <Section title={t('settings.scanning')}>
      <RowsCard>
        <SettingSwitch
          setting="readNames"
          icon="card-text"
          label={t('settings.readNames')}
          hint={t('settings.readNamesHint')}
        />
        <SettingSwitch
          setting="takeFaces"
          icon="camera-account"
          label={t('settings.takeFaces')}
          hint={t('settings.takeFacesHint')}
        />
        <LinkRow icon="qrcode-scan" label={t('settings.teach')} onPress={() => navigate('TeachCards')} />
        <LinkRow icon="printer" label={t('settings.labels')} onPress={() => navigate('Labels')} />
      </RowsCard>
    </Section>
  );
}

async function confirmDeleteAll(): Promise<void> {
  const confirmed = await ask({
    title: t('settings.deleteAllQuestion'),
    message: words(paragraph([phrase('settings.deleteAllDetail'), phrase('backup.outOfReach')])),
    confirmLabel: t('settings.deleteAllConfirm'),
    danger: true,
  });
  if (confirmed && (await deleteAllData())) toast.success(t('settings.allDeleted'));
}

function ThisApp(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <Section title={t('settings.app')}>
      <RowsCard>
        <LinkRow icon="help-circle" label={t('settings.help')} onPress={() => navigate('HowToModerate')} />
        <LinkRow icon="information" label={t('settings.about')} onPress={() => navigate('About')} />
      </RowsCard>
    </Section>
  );
}

function MyData(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <Section title={t('backup.section')}>
      <RowsCard>
        <LinkRow
          icon="treasure-chest"
          label={t('backup.title')}
          hint={t('backup.rowHint')}
          onPress={() => navigate('Backup')}
        />
        <LinkRow
          icon="trash-can"
          label={t('settings.deleteAll')}
          color={colors.red}
          onPress={confirmDeleteAll}
        />
      </RowsCard>
    </Section>
  );
}
