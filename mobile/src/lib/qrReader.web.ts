import { Asset } from 'expo-asset';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points expo-camera's fallback reader at our own copy of its wasm, in place of a CDN. */
export async function prepareQrReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(reader).uri } });
}
