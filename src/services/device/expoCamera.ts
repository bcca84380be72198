import { PHOTO_LONG_EDGE_PX, PHOTO_QUALITY } from '@quoin/contract/attachments';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { ignore } from '@/lib/tasks';
import { uploadSize, type Camera, type PhotoSource } from './camera';

const MOST_PICKED_AT_ONCE = 50;

// At full quality the picker hands the file over as it is, so a photo is compressed only once.
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1, exif: true };

async function launch(source: PhotoSource) {
  if (source === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? ImagePicker.launchCameraAsync(OPTIONS) : undefined;
  }
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  const several = { allowsMultipleSelection: true, selectionLimit: MOST_PICKED_AT_ONCE };
  return granted ? ImagePicker.launchImageLibraryAsync({ ...OPTIONS, ...several }) : undefined;
}

/** Before Android 10 the camera also asks for storage by itself, and rejects on a refusal. */
function isRefusal(error: unknown) {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function render(uri: string, longEdge: number, options: SaveOptions) {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | void = undefined;
  try {
    // The picker's width and height may be those before turning upright. A rendering's are not.
    image = await context.renderAsync().catch(ignore);
    if (!image) return undefined;
    const size = uploadSize(image, longEdge);
    if (size) {
      const whole = image;
      image = await context.resize(size).renderAsync();
      whole.release();
    }
    return (await image.saveAsync(options)).uri;
  } finally {
    // A decoded photo takes 50 MB or more, which the garbage collector is in no hurry to free.
    image?.release();
    context.release();
  }
}

export const expoCamera: Camera = {
  async pick(source) {
    const result = await launch(source).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
    return result ? (result.assets ?? []) : 'denied';
  },

  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    return (result && 'assets' in result && result.assets) || [];
  },

  shrink: (uri) =>
    render(uri, PHOTO_LONG_EDGE_PX, { format: SaveFormat.JPEG, compress: PHOTO_QUALITY }),
  toPng: (uri, longEdge) => render(uri, longEdge, { format: SaveFormat.PNG }),

  openSettings: () => Linking.openSettings(),
};
