import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { systemClock } from '@/lib/clock';
import { expoCamera } from '@/services/device/expoCamera';
import { openExpoFolder } from '@/services/device/expoFolder';
import { createExpoNetwork } from '@/services/device/expoNetwork';
import { createHttp } from '@/services/http/http';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker: any = ImagePicker;
const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const DENIED = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };
const HEIC = { uri: 'file:///cache/ImagePicker/1.heic', width: 4032, height: 3024, exif: null };
const codedError = (code: string) => Object.assign(new Error(code), { code });

afterEach(() => jest.restoreAllMocks());

describe('the picker', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    picker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
    picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
  });

  test('gives several untouched images with their times, also under limited access', async () => {
    const limited = { ...GRANTED, accessPrivileges: 'limited' };
    picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(limited);
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [HEIC, HEIC] });

    expect(await expoCamera.pick('library')).toEqual([HEIC, HEIC]);
    expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ quality: 1, exif: true, allowsMultipleSelection: true }),
    );
    expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('does not open once permission is refused', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue(DENIED);
    picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(DENIED);
    expect(await expoCamera.pick('camera')).toBe('denied');
    expect(await expoCamera.pick('library')).toBe('denied');
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
    expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test('tells backing out from Android’s own refusal, and both from a fault', async () => {
    picker.launchCameraAsync
      .mockResolvedValueOnce({ canceled: true, assets: null })
      .mockRejectedValueOnce(codedError('ERR_USER_REJECTED_PERMISSIONS'))
      .mockRejectedValueOnce(codedError('ERR_FAILED_TO_WRITE_FILE'));
    expect(await expoCamera.pick('camera')).toEqual([]);
    expect(await expoCamera.pick('camera')).toBe('denied');
    await expect(expoCamera.pick('camera')).rejects.toThrow('ERR_FAILED_TO_WRITE_FILE');
  });

  test.each([
    [{ canceled: false, assets: [HEIC] }, [HEIC]],
    [{ canceled: true, assets: null }, []],
    [{ code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }, []],
    [null, []],
  ])('recovers only a pending result that holds images (%#)', async (pending, images) => {
    picker.getPendingResultAsync.mockResolvedValue(pending);
    expect(await expoCamera.recover()).toEqual(images);
  });
});

describe('shrinking', () => {
  function manipulatorFor(upright: object | Error, saved: object = { uri: 'file:///small.jpg' }) {
    const give = async (result) => (result instanceof Error ? Promise.reject(result) : result);
    const seen = { unreleased: 1, saves: [] as object[] };
    const release = () => seen.unreleased--;
    let size = upright;
    const context = {
      release,
      resize: (wanted) => ((size = wanted), context),
      async renderAsync() {
        const rendered = await give(size);
        seen.unreleased++;
        const saveAsync = (options) => (seen.saves.push({ ...rendered, ...options }), give(saved));
        return { ...rendered, release, saveAsync };
      },
    };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as any);
    return seen;
  }

  test.each([
    [3024, 4032, 1536, 2048],
    [800, 600, 800, 600],
  ])('makes %i × %i a JPEG of %i × %i and frees the bitmaps', async (w, h, width, height) => {
    const seen = manipulatorFor({ width: w, height: h });
    expect(await expoCamera.shrink(HEIC.uri)).toBe('file:///small.jpg');
    const saves = [{ width, height, format: 'jpeg', compress: 0.8 }];
    expect(seen).toEqual({ unreleased: 0, saves });
  });

  test('tells a file that is no image from a disk that is full', async () => {
    manipulatorFor(codedError('ERR_IMAGE_LOADING_FAILED'));
    expect(await expoCamera.shrink(HEIC.uri)).toBeUndefined();

    const seen = manipulatorFor(
      { width: 4000, height: 3000 },
      codedError('ERR_IMAGE_WRITE_FAILED'),
    );
    await expect(expoCamera.shrink(HEIC.uri)).rejects.toThrow('ERR_IMAGE_WRITE_FAILED');
    expect(seen.unreleased).toBe(0);
  });
});

describe('a folder', () => {
  const BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

  test('that does not exist yet is empty, and can be cleared', async () => {
    const folder = openExpoFolder('cache', 'unused');
    await folder.remove('a.jpg');
    await folder.clear();
    expect(await folder.names()).toEqual([]);
    expect((await folder.uri('a.jpg')) ?? (await folder.facts('a.jpg'))).toBeUndefined();
    await expect(folder.read('a.jpg')).rejects.toThrow();
  });

  test('takes a photo out of the cache into documents, and sends it by its address', async () => {
    const picked = new File(Paths.cache, 'picked.jpg');
    picked.write(BYTES);
    const folder = openExpoFolder('documents', 'photos-ann');
    await folder.moveIn(picked.uri, 'a.jpg');
    expect(picked.exists).toBe(false);
    expect(await folder.read('a.jpg')).toEqual(BYTES);

    const form: any = { append: jest.fn() };
    await folder.attach('a.jpg', form, 'jpg');
    const uri = `${Paths.document.uri}photos-ann/a.jpg`;
    expect(form.append).toHaveBeenCalledWith('file', { uri, name: 'a.jpg', type: 'image/jpeg' });

    await folder.clear();
    expect(await folder.names()).toEqual([]);
  });

  test.each([
    ['stored', BYTES, undefined],
    ['wrongType', new TextEncoder().encode('<html>'), undefined],
    ['cut', BYTES.slice(0, 3), 'unexpected end of stream'],
    [401, undefined, 'Unable to download a file: response has status: 401'],
    [404, undefined, 'Unable to download a file: response has status 404'],
  ])('reports a download as %s, and keeps only a whole file', async (result, bytes, failure) => {
    let temporary;
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1e9);
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file: any) => {
      temporary = file.uri;
      if (bytes) file.write(bytes);
      if (failure) throw new Error(failure);
      return file;
    });
    const folder = openExpoFolder('cache', `downloads-${result}`);
    expect(await folder.download('a.jpg', { url: 'https://quoin.test/a', type: 'jpg' })).toBe(
      result,
    );
    expect(await folder.names()).toEqual(result === 'stored' ? ['a.jpg'] : []);
    expect(new File(temporary).exists).toBe(false);
  });

  test('keeps the old file whole when a write fails', async () => {
    const folder = openExpoFolder('cache', 'images');
    await folder.write('a.jpg', BYTES.slice(2));
    await folder.write('a.jpg', BYTES);
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await expect(folder.write('a.jpg', new Uint8Array(9))).rejects.toThrow('No space');
    expect(await folder.names()).toEqual(['a.jpg']);
    expect(await folder.facts('a.jpg')).toMatchObject({ bytes: 4 });
  });
});

test('an upload’s progress counts each byte once', () => {
  const http = createHttp(
    'https://quoin.test',
    createExpoNetwork('https://quoin.test'),
    systemClock,
  );
  const loaded = Platform.OS === 'android' ? 1500 : 750;
  expect(http.bytesSent({ loaded: Math.min(loaded, 1000), total: 1000, event: { loaded } })).toBe(
    750,
  );
});
