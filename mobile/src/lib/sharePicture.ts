import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Draws a view as a JPEG and hands it to the share sheet. */
export async function sharePicture(view: View, fileName: string): Promise<void> {
  const path = await captureRef(view, { format: 'jpg', quality: 0.92, fileName });
  await shareAsync(path.startsWith('file:') ? path : `file://${path}`, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}
