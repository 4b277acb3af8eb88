import { useEffect } from 'react';
import { locatePhoto, usePhotoUris } from '../../stores/photos';

export function usePhotoUri(id: string): string | null {
  const uri = usePhotoUris((uris) => uris[id]);
  useEffect(() => {
    if (uri === undefined) void locatePhoto(id);
  }, [id, uri]);
  return uri ?? null;
}
