import { Linking } from 'react-native';
import { toastError } from './Toast';

/** Leaves the app for a web page or another app. */
export function openLink(url: string): void {
  void Linking.openURL(url).catch(toastError);
}
