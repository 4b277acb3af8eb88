import type { ReactElement } from 'react';
import licenses from '../../assets/licenses/licenses.json';
import { Divider, LinkRow, List, Screen, Sheet, SheetSlot, Text, useSheetSwitch } from '../../components/kit';
import { t } from '../../services/words';

type Library = (typeof licenses.packages)[number];

export function LicensesScreen(): ReactElement {
  const sheet = useSheetSwitch<Library>();
  return (
    <Screen back title={t('help.licenses')} subtitle={t('help.licensesHint')} scroll={false}>
      <List
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        estimatedItemSize={55}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <LinkRow
            label={item.name.replace('/', ' / ')}
            hint={item.license}
            onPress={() => sheet.open(item)}
          />
        )}
      />
      <SheetSlot of={sheet}>
        {(shown) => (
          <Sheet title={shown.name} subtitle={shown.license} onClose={sheet.close}>
            {shown.copyright ? <Text variant="label">{shown.copyright}</Text> : null}
            <Text variant="caption">{licenses.texts[shown.text]}</Text>
          </Sheet>
        )}
      </SheetSlot>
    </Screen>
  );
}
