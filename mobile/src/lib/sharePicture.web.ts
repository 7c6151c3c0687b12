import type { View } from 'react-native';
import { PHOTO_SIZE } from './resultPhoto';
import { saveFile } from './saveFile';

export async function sharePicture(view: View, fileName: string): Promise<void> {
  const { captureRef } = await import('react-native-view-shot');
  const picture = await fetch(await captureRef(view, { format: 'jpg', quality: 0.92, result: 'data-uri', ...PHOTO_SIZE }));
  await saveFile(`${fileName}.jpg`, 'image/jpeg', await picture.arrayBuffer());
}
