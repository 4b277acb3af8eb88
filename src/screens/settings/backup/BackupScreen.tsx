import { useState, type ReactElement } from 'react';
import { Button, Card, CheckRow, Divider, EmptyState, Notice, Screen } from '../../../components/kit';
import { t } from '../../../services/words';
import { previewBackup, saveBackup } from '../../../stores/backup';
import { BackupSheet } from './BackupSheet';

export function BackupScreen(): ReactElement {
  const [withFaces, setWithFaces] = useState(false);
  return (
    <Screen
      back
      title={t('backup.title')}
      footer={
        <>
          <Button tone="quiet" icon="backup-restore" label={t('backup.choose')} onPress={previewBackup} />
          <Button icon="content-save" label={t('backup.save')} onPress={() => saveBackup({ withFaces })} />
        </>
      }
    >
      <EmptyState icon="treasure-chest" title={t('backup.headline')} message={t('backup.intro')} />
      <Card>
        <CheckRow
          icon="camera-account"
          label={t('backup.faces')}
          hint={t('backup.facesHint')}
          value={withFaces}
          onChange={setWithFaces}
        />
        <Divider />
        <Notice tone="info" text={t('backup.notLocked')} />
      </Card>
      <BackupSheet />
    </Screen>
  );
}
