import type { ReactElement } from 'react';
import { TextSheet } from '../../../components/kit';
import type { Correction, TileView } from '../../../engine';
import { isNameless } from '../../../engine/names';
import { t } from '../../../services/words';
import { closeSheet } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';

const correct = (correction: Correction): string | null => useLiveGame.getState().send(correction);

export function RenameSheet({ tile: { id, name } }: { tile: TileView }): ReactElement {
  return (
    <TextSheet
      title={t('board.renameTitle', { name })}
      label={t('board.name')}
      initial={isNameless(name) ? '' : name}
      onClose={closeSheet}
      onSave={(text) => correct({ type: 'rename', player: id, name: text })}
    />
  );
}

export function NoteSheet({ tile }: { tile: TileView | undefined }): ReactElement {
  return (
    <TextSheet
      multiline
      title={tile ? t('board.noteOn', { name: tile.name }) : t('board.addNote')}
      label={t('board.note')}
      initial=""
      onClose={closeSheet}
      onSave={(text) => correct({ type: 'note', player: tile?.id ?? null, text })}
    />
  );
}
