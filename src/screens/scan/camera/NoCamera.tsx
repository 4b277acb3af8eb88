import type { ReactElement } from 'react';
import { Button } from '../../../components/kit';
import { services } from '../../../services';
import { Alert } from './Alert';

export function NoCamera(): ReactElement {
  return (
    <Alert icon="camera-off" title="No camera access" detail="Permission was denied, or there is no camera.">
      <Button small tone="quiet" label="Open settings" onPress={() => void services().openSystemSettings()} />
    </Alert>
  );
}
