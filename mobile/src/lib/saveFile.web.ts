const KEEP_MS = 60_000;

export async function saveFile(name: string, mimeType: string, content: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only once the player has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
