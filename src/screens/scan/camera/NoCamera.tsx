import type { ReactElement } from 'react';
import { Button } from '../../../components/kit';
import { services } from '../../../services';
import { t } from '../../../services/words';
import { Alert } from './Alert';

export function NoCamera(): ReactElement {
  return (
    <Alert icon="camera-off" title={t('scan.camera.refused')} detail={t('scan.camera.refused.detail')}>
      <Button
        small
        tone="quiet"
        label={t('scan.camera.openSettings')}
        onPress={() => void services().openSystemSettings()}
      />
    </Alert>
  );
}
