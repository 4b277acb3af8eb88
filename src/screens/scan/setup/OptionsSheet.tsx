import type { ReactElement } from 'react';
import { LinkRow, RowsCard, Sheet, SwitchRow } from '../../../components/kit';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { t } from '../../../services/words';
import { useScan } from '../../../stores/scan';
import { useSettings } from '../../../stores/settings';
import { colors } from '../../../theme';
import { DealSwitch, discardSetUp } from '../../seating';

interface Props {
  onOpen: (sheet: 'players' | 'pullList') => void;
  onClose: () => void;
}

export function OptionsSheet({ onOpen, onClose }: Props): ReactElement {
  const { readNames, takeFaces } = useSettings();
  const { clear, chooseSteps } = useScan();
  const navigation = useAppNavigation();

  function openPlayers(): void {
    // Seats may move, so nothing may point at one.
    clear();
    leaveFor(() => onOpen('players'));
  }

  async function discard(): Promise<void> {
    if (await discardSetUp()) navigation.goBack();
  }

  function leaveFor(go: () => void): void {
    onClose();
    go();
  }

  return (
    <Sheet title={t('scan.options')} onClose={onClose}>
      <RowsCard>
        <SwitchRow
          icon="format-letter-case"
          label={t('scan.options.readNames')}
          value={readNames}
          onChange={(on) => chooseSteps({ readNames: on })}
        />
        <SwitchRow
          icon="camera"
          label={t('scan.options.takeFaces')}
          value={takeFaces}
          onChange={(on) => chooseSteps({ takeFaces: on })}
        />
      </RowsCard>
      <DealSwitch />
      <RowsCard>
        <LinkRow icon="account-multiple" label={t('scan.options.players')} onPress={openPlayers} />
        <LinkRow
          icon="format-list-checks"
          label={t('scan.options.pullList')}
          onPress={() => leaveFor(() => onOpen('pullList'))}
        />
        <LinkRow
          icon="qrcode-scan"
          label={t('scan.teach.title')}
          onPress={() => leaveFor(() => navigation.navigate('TeachCards'))}
        />
        <LinkRow
          icon="printer"
          label={t('scan.options.labels')}
          onPress={() => leaveFor(() => navigation.navigate('Labels', { forSetUp: true }))}
        />
        <LinkRow
          icon="trash-can"
          label={t('scan.options.discard')}
          color={colors.red}
          onPress={() => void discard()}
        />
      </RowsCard>
    </Sheet>
  );
}
