import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const SHORT_SIDE = 640;

/** Lets the player choose a photo, and gives it as a small JPEG in base64, or null. Drawing it anew leaves its location on the device. */
export async function pickProfilePhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
  const photo = assets?.[0];
  if (!photo) return null;
  try {
    const size = photo.width < photo.height ? { width: SHORT_SIDE } : { height: SHORT_SIDE };
    const small = await ImageManipulator.manipulate(photo.uri).resize(size).renderAsync();
    return (await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true })).base64 ?? null;
  } catch (cause) {
    throw Object.assign(new Error('The photo could not be read', { cause }), { code: 'unreadable_photo' });
  }
}
