import { type ReactElement } from 'react';
import { TextSheet } from '../../../components/kit';
import type { Correction } from '../../../engine';
import type { TileView } from '../../../engine/view/types';
import { closeSheet } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';

const correct = (correction: Correction): string | null => useLiveGame.getState().send(correction);

export function RenameSheet({ tile: { seat, name } }: { tile: TileView }): ReactElement {
  return (
    <TextSheet
      title={`Rename ${name}`}
      label="Name"
      initial={name}
      onClose={closeSheet}
      onSave={(text) => correct({ type: 'rename', seat, name: text })}
    />
  );
}

export function NoteSheet({ tile }: { tile: TileView | undefined }): ReactElement {
  return (
    <TextSheet
      multiline
      title={tile ? `A note on ${tile.name}` : 'Add a note'}
      label="Note"
      initial=""
      onClose={closeSheet}
      onSave={(text) => correct({ type: 'note', seat: tile?.seat ?? null, text })}
    />
  );
}
