import { useState, type ReactElement } from 'react';
import { t } from '../../services/words';
import { IconButton } from '../kit';
import { TableClock } from './TableClock';

export function TableClockButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="fullscreen" label={t('timer.fullScreen')} onPress={() => setOpen(true)} />
      {open && <TableClock onClose={() => setOpen(false)} />}
    </>
  );
}
