import { useState, type ReactElement } from 'react';
import { IconButton } from '../kit';
import { TableClock } from './TableClock';

export function TableClockButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="fullscreen" label="Full-screen clock" onPress={() => setOpen(true)} />
      {open && <TableClock onClose={() => setOpen(false)} />}
    </>
  );
}
