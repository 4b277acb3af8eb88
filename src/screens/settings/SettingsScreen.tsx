import { useDeferredValue, type ReactElement } from 'react';
import { ask, LinkRow, RowsCard, Screen, Section, toast } from '../../components/kit';
import { HouseRuleRows } from '../../components/houseRules';
import { ClockLengths } from '../../components/timer';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { deleteAllData } from '../../stores/lifecycle';
import { colors } from '../../theme';
import { LockScreenAlarm } from './LockScreenAlarm';
import { OwnedSets } from './OwnedSets';
import { SettingSwitch } from './SettingSwitch';

export function SettingsScreen(): ReactElement {
  // What lies below the fold is drawn just after the tab has opened.
  const whole = useDeferredValue(true, false);
  return (
    <Screen title="Settings">
      <OwnedSets />
      <Roles />
      <Clocks />
      {whole && (
        <>
          <Section title="House rules" hint="A game keeps the rules that it began with.">
            <HouseRuleRows />
          </Section>
          <AtTheTable />
          <Scanning />
          <ThisApp />
        </>
      )}
    </Screen>
  );
}

function Roles(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <Section title="Roles">
      <RowsCard>
        <LinkRow icon="book-open-variant" label="Role guide" onPress={() => navigate('RoleGuide')} />
        <LinkRow icon="package-variant" label="My box" onPress={() => navigate('MyBox')} />
        <LinkRow icon="feather" label="Custom roles" onPress={() => navigate('CustomRoles')} />
      </RowsCard>
    </Section>
  );
}

function Clocks(): ReactElement {
  return (
    <Section title="Timers">
      <ClockLengths />
      <RowsCard>
        <SettingSwitch
          setting="clockRunsInDefense"
          label="Day runs through a defense"
          hint="When off, an accusation pauses it"
        />
        <LockScreenAlarm />
      </RowsCard>
    </Section>
  );
}

function AtTheTable(): ReactElement {
  return (
    <Section title="At the table">
      <RowsCard>
        <SettingSwitch setting="sound" label="Sound" hint="Timer, scans and the fanfare" />
        <SettingSwitch
          setting="ambience"
          label="Night ambience"
          hint="Wind and crickets cover the rustling"
        />
        <SettingSwitch
          setting="hideAtDaybreak"
          label="Hide secrets at daybreak"
          hint="Hold the eye button to peek"
        />
      </RowsCard>
    </Section>
  );
}

function Scanning(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <Section title="Scanning">
      <RowsCard>
        <SettingSwitch setting="readNames" label="Read name cards" hint="After each player’s card" />
        <SettingSwitch setting="takeFaces" label="Take face photos" hint="Shown on the board" />
        <LinkRow icon="qrcode-scan" label="Teach my cards" onPress={() => navigate('TeachCards')} />
        <LinkRow icon="printer" label="Print card labels" onPress={() => navigate('Labels')} />
      </RowsCard>
    </Section>
  );
}

async function confirmDeleteAll(): Promise<void> {
  const confirmed = await ask({
    title: 'Delete all data?',
    message:
      'Every deck, game, name, photo, taught card and custom role will be gone, and settings go back to their defaults. This can’t be undone.',
    confirmLabel: 'Delete everything',
    danger: true,
  });
  if (confirmed && (await deleteAllData())) toast.success('All data deleted');
}

function ThisApp(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <Section title="Duskcaller">
      <RowsCard>
        <LinkRow icon="help-circle" label="How to moderate" onPress={() => navigate('HowToModerate')} />
        <LinkRow icon="information" label="About" onPress={() => navigate('About')} />
        <LinkRow icon="trash-can" label="Delete all data" color={colors.red} onPress={confirmDeleteAll} />
      </RowsCard>
    </Section>
  );
}
