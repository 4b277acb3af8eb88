import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LANGUAGES } from '../../data/messages/languages';
import { t } from '../../services/words';
import { chooseLanguage } from '../../stores/language';
import { useSettings } from '../../stores/settings';
import { LinkRow, Preload, RadioRow, RowsCard, Sheet } from '../kit';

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
  const [open, setOpen] = useState(false);
  const saved = useSettings((settings) => settings[setting]);
  const { icon, label, hint, unset } = ROWS[setting];
  const usual = { id: null, name: t(unset) };
  const chosen = LANGUAGES.find(({ id }) => id === saved) ?? usual;

  function choose(id: string | null): void {
    setOpen(false);
    chooseLanguage(setting, id);
  }

  return (
    <>
      <LinkRow icon={icon} label={t(label)} hint={chosen.name} onPress={() => setOpen(true)} />
      <Preload open={open}>
        <Sheet title={t(label)} subtitle={t(hint)} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t(label)}>
            <RowsCard>
              {[usual, ...LANGUAGES].map(({ id, name }) => (
                <RadioRow key={name} label={name} chosen={id === chosen.id} onPress={() => choose(id)} />
              ))}
            </RowsCard>
          </View>
        </Sheet>
      </Preload>
    </>
  );
}
