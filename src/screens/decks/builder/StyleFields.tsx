import type { ReactElement } from 'react';
import { RowsCard, Segmented, SwitchRow } from '../../../components/kit';
import { DIFFICULTIES, GAME_LENGTHS } from '../../../data/types';
import { t } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';
import { useSettings } from '../../../stores/settings';

export function StyleFields(): ReactElement {
  const change = useBuilder((builder) => builder.change);
  const length = useBuilder((builder) => builder.draft.length);
  const difficulty = useBuilder((builder) => builder.draft.difficulty);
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
    </RowsCard>
  );
}

export function SwitchFields(): ReactElement {
  const change = useBuilder((builder) => builder.change);
  const showRoleInfo = useBuilder((builder) => builder.draft.showRoleInfo);
  const { wildCards, update } = useSettings();
  return (
    <RowsCard>
      <SwitchRow
        label={t('decks.wildCards')}
        hint={t('decks.wildCardsHint')}
        value={wildCards}
        onChange={(on) => update({ wildCards: on })}
      />
      <SwitchRow
        label={t('decks.roleInfo')}
        hint={t('decks.roleInfoHint')}
        value={showRoleInfo}
        onChange={(value) => change({ showRoleInfo: value })}
      />
    </RowsCard>
  );
}
