import type { ReactElement } from 'react';
import { LinkRow, RowsCard, Sheet, SwitchRow } from '../../../components/kit';
import type { StepChoice } from '../../../engine/scan/turn';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useScan } from '../../../stores/scan';
import { useSettings } from '../../../stores/settings';
import { colors } from '../../../theme';
import { DealSwitch, discardSetUp } from '../../seating';

interface Props {
  deckId: string | null;
  onOpen: (sheet: 'players' | 'pullList') => void;
  onClose: () => void;
}

export function OptionsSheet({ deckId, onOpen, onClose }: Props): ReactElement {
  const { readNames, takeFaces, update } = useSettings();
  const { interrupt, dropUnwantedSteps } = useScan();
  const navigation = useAppNavigation();

  function choose(choice: Partial<StepChoice>): void {
    update(choice);
    dropUnwantedSteps();
  }

  function openPlayers(): void {
    interrupt();
    onOpen('players');
  }

  async function discard(): Promise<void> {
    if (await discardSetUp()) navigation.goBack();
  }

  function leaveFor(go: () => void): void {
    onClose();
    go();
  }

  return (
    <Sheet title="Scan options" onClose={onClose}>
      <RowsCard>
        <SwitchRow
          icon="format-letter-case"
          label="Read name cards"
          value={readNames}
          onChange={(on) => choose({ readNames: on })}
        />
        <SwitchRow
          icon="camera"
          label="Take face photos"
          value={takeFaces}
          onChange={(on) => choose({ takeFaces: on })}
        />
      </RowsCard>
      <DealSwitch />
      <RowsCard>
        <LinkRow icon="account-multiple" label="Add or drop players" onPress={openPlayers} />
        <LinkRow icon="format-list-checks" label="Pull list" onPress={() => onOpen('pullList')} />
        <LinkRow
          icon="qrcode-scan"
          label="Teach my cards"
          onPress={() => leaveFor(() => navigation.navigate('TeachCards'))}
        />
        <LinkRow
          icon="printer"
          label="Print card labels"
          onPress={() => leaveFor(() => navigation.navigate('Labels', { deckId }))}
        />
        <LinkRow
          icon="trash-can"
          label="Discard this setup"
          color={colors.red}
          onPress={() => void discard()}
        />
      </RowsCard>
    </Sheet>
  );
}
