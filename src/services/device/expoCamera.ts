import { PHOTO_QUALITY } from '@quoin/contract/attachments';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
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

  async shrink(uri) {
    const context = ImageManipulator.manipulate(uri);
    let image: ImageRef | void = undefined;
    try {
      // The picker's width and height may be those before turning upright. A rendering's are not.
      image = await context.renderAsync().catch(ignore);
      if (!image) return undefined;
      const size = uploadSize(image);
      if (size) {
        const whole = image;
        image = await context.resize(size).renderAsync();
        whole.release();
      }
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri;
    } finally {
      // A decoded photo takes 50 MB or more, which the garbage collector is in no hurry to free.
      image?.release();
      context.release();
    }
  },

  openSettings: () => Linking.openSettings(),
};
