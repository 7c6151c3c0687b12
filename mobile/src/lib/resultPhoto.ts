import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

/** The upright 4:5 that social feeds show uncropped. */
export const PHOTO_SIZE = { width: 1080, height: 1350 };

export type PhotoSource = 'camera' | 'library';

/** Gives the photo cut to the picture's shape, or null if the player chose none. */
export async function choosePhoto(source: PhotoSource): Promise<string | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw Object.assign(new Error('The camera was refused'), { code: 'photo_camera_denied' });
  }
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({ mediaTypes: 'images' });
  const photo = assets?.[0];
  if (!photo) return null;
  try {
    // Drawn first, so that the sizes are those of the upright photo.
    const upright = await ImageManipulator.manipulate(photo.uri).renderAsync();
    const scale = Math.min(upright.width / PHOTO_SIZE.width, upright.height / PHOTO_SIZE.height);
    const [width, height] = [Math.floor(PHOTO_SIZE.width * scale), Math.floor(PHOTO_SIZE.height * scale)];
    const middle = { originX: Math.floor((upright.width - width) / 2), originY: Math.floor((upright.height - height) / 2), width, height };
    const cut = await ImageManipulator.manipulate(photo.uri).crop(middle).resize(PHOTO_SIZE).renderAsync();
    return (await cut.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 })).uri;
  } catch (cause) {
    throw Object.assign(new Error('The photo could not be read', { cause }), { code: 'unreadable_photo' });
  }
}
