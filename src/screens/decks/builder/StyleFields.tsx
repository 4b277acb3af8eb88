import type { ReactElement } from 'react';
import { RowsCard, Segmented, SwitchRow } from '../../../components/kit';
import { SettingSwitch } from '../../../components/settings/SettingSwitch';
import { DIFFICULTIES, GAME_LENGTHS, INFORMATION_LEVELS } from '../../../data/types';
import { t } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';

export function StyleFields(): ReactElement {
  const change = useBuilder((builder) => builder.change);
  const length = useBuilder((builder) => builder.draft.length);
  const difficulty = useBuilder((builder) => builder.draft.difficulty);
  const information = useBuilder((builder) => builder.draft.information);
  return (
    <RowsCard>
      <Segmented
        label={t('decks.length')}
        hint={t(`decks.lengthHint.${length}`)}
        options={GAME_LENGTHS.map((value) => ({ value, label: t(`decks.length.${value}`) }))}
        value={length}
        onChange={(value) => change({ length: value })}
      />
      <Segmented
        label={t('decks.difficulty')}
        hint={t(`decks.difficultyHint.${difficulty}`)}
        options={DIFFICULTIES.map((value) => ({ value, label: t(`decks.difficulty.${value}`) }))}
        value={difficulty}
        onChange={(value) => change({ difficulty: value })}
      />
      <Segmented
        label={t('decks.information')}
        hint={t(`decks.informationHint.${information}`)}
        options={INFORMATION_LEVELS.map((value) => ({ value, label: t(`decks.information.${value}`) }))}
        value={information}
        onChange={(value) => change({ information: value })}
      />
    </RowsCard>
  );
}

export function WildCardsField(): ReactElement {
  return <SettingSwitch setting="wildCards" label={t('decks.wildCards')} hint={t('decks.wildCardsHint')} />;
}

export function RoleInfoField(): ReactElement {
  const change = useBuilder((builder) => builder.change);
  const showRoleInfo = useBuilder((builder) => builder.draft.showRoleInfo);
  return (
    <RowsCard>
      <SwitchRow
        label={t('decks.roleInfo')}
        hint={t('decks.roleInfoHint')}
        value={showRoleInfo}
        onChange={(value) => change({ showRoleInfo: value })}
      />
    </RowsCard>
  );
}
