import type { ReactElement } from 'react';
import { Sheet } from '../../components/kit';
import { RolePicker } from '../../components/roles';
import { inNameOrder, t } from '../../services/words';
import { useCollection } from '../../stores/collection';

interface Props {
  title: string;
  onPick: (roleId: string) => void;
  onClose: () => void;
}

export function AnyRoleSheet({ title, onPick, onClose }: Props): ReactElement {
  const { offered } = useCollection();
  return (
    <Sheet fill title={title} subtitle={t('scan.fromOwnedSets')} onClose={onClose}>
      <RolePicker
        roles={inNameOrder(offered)}
        onPick={(role) => {
          onClose();
          onPick(role.id);
        }}
      />
    </Sheet>
  );
}
