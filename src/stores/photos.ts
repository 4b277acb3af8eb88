import { create } from 'zustand';
import { services } from '../services';
import { toast } from '../services/feedback/toast';
import { newPhotoId } from '../services/entropy';
import { saveFile } from '../services/storage/saveQueue';
import { t } from '../services/words';

/** Where each photo that has been asked for can be shown from; null when it is gone. */
export const usePhotoUris = create<Record<string, string | null>>(() => ({}));

export async function locatePhoto(id: string): Promise<void> {
  const uri = await services()
    .photos.uriOf(id)
    .catch(() => null);
  usePhotoUris.setState({ [id]: uri });
  if (uri === null) toast.warning(t('storage.photoMissing'), t('storage.photoMissingDetail'));
}

/** Gives the photo's id at once. Until it is saved, it is shown from memory. */
export function keepPhoto(jpegBase64: string): string {
  const id = newPhotoId();
  usePhotoUris.setState({ [id]: `data:image/jpeg;base64,${jpegBase64}` });
  saveFile(id, async () => {
    await services().photos.save(id, jpegBase64);
    await locatePhoto(id);
  });
  return id;
}
