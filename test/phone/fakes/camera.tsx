// expo-camera and expo-image-manipulator. Both leave their pictures in the cache, as on a phone.
import { Directory, File, Paths } from 'expo-file-system';
import { createPermissionHook } from 'expo';
import { Component } from 'react';
import { View } from 'react-native';

const fresh = () => ({
  /** What the user answers when asked. */
  allows: true,
  status: 'undetermined',
  /** A photo is turned by how the phone is held, not by the screen: swap these for a tilted one. */
  picture: { width: 1080, height: 1920 },
  /** The mounted preview. */
  view: null,
  crops: [],
});

export const camera = {
  ...fresh(),
  reset: () => Object.assign(camera, fresh()),
  /** Android gives `raw` beside a `data` that may have lost some of it. */
  see: (code: { data: string; raw?: string }) => camera.view.props.onBarcodeScanned({ type: 'qr', ...code }),
};

let pictures = 0;

function cachedPicture(folderName: string) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, `${++pictures}.jpg`);
  file.write('jpeg');
  return file.uri;
}

const permission = async () => ({
  status: camera.status,
  granted: camera.status === 'granted',
  canAskAgain: camera.status !== 'denied',
});

export const expoCamera = {
  useCameraPermissions: createPermissionHook({
    getMethod: permission,
    requestMethod() {
      if (camera.status === 'undetermined') camera.status = camera.allows ? 'granted' : 'denied';
      return permission();
    },
  }),

  CameraView: class CameraView extends Component {
    componentDidMount() {
      camera.view = this;
      setTimeout(() => this.props.onCameraReady?.());
    }

    componentWillUnmount() {
      if (camera.view === this) camera.view = null;
    }

    async takePictureAsync() {
      return { ...camera.picture, uri: cachedPicture('Camera') };
    }

    render() {
      return <View style={this.props.style} />;
    }
  },
};

function manipulate() {
  let fits = true;
  const context = {
    crop(crop) {
      const { originX, originY, width, height } = crop;
      const spare = [camera.picture.width - originX - width, camera.picture.height - originY - height];
      fits = Math.min(originX, originY, ...spare) >= 0;
      camera.crops.push(crop);
      return context;
    },
    resize: () => context,
    release() {},
    async renderAsync() {
      if (!fits) throw new Error('The crop must lie inside the source image');
      return {
        release() {},
        saveAsync: async () => ({ uri: cachedPicture('ImageManipulator'), base64: btoa('jpeg') }),
      };
    },
  };
  return context;
}

export const expoImageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
