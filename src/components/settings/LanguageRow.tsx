import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LANGUAGES } from '../../data/messages/languages';
import { t } from '../../services/words';
import { chooseLanguage } from '../../stores/language';
import { useSettings } from '../../stores/settings';
import { LikelySheet, LinkRow, RadioRow, RowsCard, Sheet, useSheetSwitch } from '../kit';

const ROWS = {
  language: {
    icon: 'translate',
    label: 'language.app',
    hint: 'language.appHint',
    unset: 'language.likePhone',
  },
  tableLanguage: {
    icon: 'account-voice',
    label: 'language.table',
    hint: 'language.tableHint',
    unset: 'language.likeApp',
  },
} as const;

/** Opens a sheet that lists each language under its own name. */
export function LanguageRow({ setting }: { setting: keyof typeof ROWS }): ReactElement {
  const sheet = useSheetSwitch();
  const saved = useSettings((settings) => settings[setting]);
  const { icon, label, hint, unset } = ROWS[setting];
  const usual = { id: null, name: t(unset) };
  const chosen = LANGUAGES.find(({ id }) => id === saved) ?? usual;

  function choose(id: string | null): void {
    sheet.close();
    chooseLanguage(setting, id);
  }

  return (
    <>
      <LinkRow icon={icon} label={t(label)} hint={chosen.name} {...sheet.opening()} />
      <LikelySheet of={sheet}>
        <Sheet title={t(label)} subtitle={t(hint)} onClose={sheet.close}>
          <View role="radiogroup" aria-label={t(label)}>
            <RowsCard>
              {[usual, ...LANGUAGES].map(({ id, name }) => (
                <RadioRow key={name} label={name} chosen={id === chosen.id} onPress={() => choose(id)} />
              ))}
            </RowsCard>
          </View>
        </Sheet>
      </LikelySheet>
    </>
  );
}
