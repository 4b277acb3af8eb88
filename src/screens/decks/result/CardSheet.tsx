import type { ReactElement } from 'react';
import { Button, Row, Text } from '../../../components/kit';
import { RoleSheet } from '../../../components/roles';
import type { Role } from '../../../data/types';
import type { Collection } from '../../../engine/deck';
import { countOf } from '../../../engine/lists';
import { t } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';
import { maxTextScale } from '../../../theme';

interface Props {
  role: Role;
  collection: Collection;
  onSwap: () => void;
  onClose: () => void;
}

/** One card of the deck being built: its page of the guide, and what can be done with it. */
export function CardSheet({ role, collection, onSwap, onClose }: Props): ReactElement {
  const { draft, pin } = useBuilder();
  const pinned = draft.requiredRoleIds.includes(role.id);
  const canPin = collection.offered.includes(role);

  function togglePin(): void {
    pin(role.id, pinned ? 0 : countOf(draft.roleIds, role.id));
    onClose();
  }

  return (
    <RoleSheet
      role={role}
      onClose={onClose}
      footer={
        <>
          {canPin && (
            <Text variant="caption" center maxFontSizeMultiplier={maxTextScale.control}>
              {t('decks.pinHint')}
            </Text>
          )}
          <Row>
            {canPin && (
              <Button
                flex={1}
                tone="quiet"
                icon={pinned ? 'pin-off' : 'pin'}
                label={t(pinned ? 'decks.unpin' : 'decks.pin')}
                aria-label={t(pinned ? 'decks.unpinRole' : 'decks.pinRole', { role })}
                onPress={togglePin}
              />
            )}
            <Button
              flex={1}
              icon="swap-horizontal"
              label={t('decks.swap')}
              aria-label={t('decks.swapRole', { role })}
              onPress={onSwap}
            />
          </Row>
        </>
      }
    />
  );
}
