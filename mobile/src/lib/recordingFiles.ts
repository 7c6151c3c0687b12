import { File, Paths } from 'expo-file-system';

export type RecordingFile = { size: number; read: (start: number, end: number) => Blob | ArrayBuffer };

const fileOf = (id: string): File => new File(Paths.document, `recording-${id}`);

/** Moves a finished take out of the cache, which the system may empty. */
export async function keepTake(id: string, uri: string): Promise<void> {
  await new File(uri).move(fileOf(id));
}

export async function openRecordingFile(id: string): Promise<RecordingFile> {
  const file = fileOf(id);
  return {
    size: file.exists ? file.size : 0,
    read(start, end) {
      const handle = file.open();
      try {
        handle.offset = start;
        return handle.readBytes(end - start).buffer;
      } finally {
        handle.close();
      }
    },
  };
}

export async function removeRecordingFile(id: string): Promise<void> {
  const file = fileOf(id);
  if (file.exists) file.delete();
}
