import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  LikelySheet,
  LinkRow,
  Notice,
  Pill,
  Sheet,
  useIsOpen,
  useSheetSwitch,
} from '../../../components/kit';
import { boxNote, cardList, RolePicker } from '../../../components/roles';
import { countCards, signed, type Collection } from '../../../engine/deck';
import { inNameOrder, t } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';
import { space } from '../../../theme';

interface Props {
  roleIds: readonly string[];
  collection: Collection;
  error: string | null;
  warning: string | null;
}

export function RequiredRolesField({ roleIds, collection, error, warning }: Props): ReactElement {
  const change = useBuilder((builder) => builder.change);
  const pin = useBuilder((builder) => builder.pin);
  const playerCount = useBuilder((builder) => builder.draft.playerCount);
  const picker = useSheetSwitch();
  const picking = useIsOpen(picker);
  const cards = countCards(roleIds, collection.index);
  return (
    <View style={(error ?? warning) !== null && styles.withNotice}>
      <LinkRow
        label={t('decks.required')}
        hint={t('decks.cardList', { cards: cardList(roleIds, collection.index) })}
        value={cards.length === 0 ? t('decks.requiredNone') : undefined}
        {...picker.opening()}
      />
      {!picking && <Notice text={error ?? warning} tone={error ? 'error' : 'warning'} />}
      <LikelySheet of={picker}>
        <Sheet
          fill
          title={t('decks.required')}
          subtitle={t('decks.requiredCount', { count: roleIds.length, players: playerCount })}
          onClose={picker.close}
          actions={
            cards.length > 0 && (
              <Pill label={t('decks.clear')} onPress={() => change({ requiredRoleIds: [] })} />
            )
          }
          footer={
            <>
              <Notice text={error} />
              <Button label={t('common.done')} onPress={picker.close} />
            </>
          }
        >
          <RolePicker
            roles={inNameOrder(collection.offered)}
            counts={Object.fromEntries(cards.map(({ role, count }) => [role.id, count]))}
            onCount={(role, count) => pin(role.id, count)}
            noteOf={(role) => boxNote(role, 1, collection)}
            detailOf={(role) => signed(role.weight)}
          />
        </Sheet>
      </LikelySheet>
    </View>
  );
}

const styles = StyleSheet.create({ withNotice: { paddingBottom: space.md } });
