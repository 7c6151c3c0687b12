export type ScannedCode = { kind: 'add' | 'seat' | 'join' | 'live'; code: string };

const OUR_LINK = /^(https?:\/\/[^/?#]+)\/(add|seat|join|live)\/([\w-]{6,100})\/?(?:[?#].*)?$/i;

/** What a QR code means, if it is a link to one of these origins. Nothing else is ever opened or sent anywhere. */
export function readCode(text: string, origins: readonly (string | undefined)[]): ScannedCode | null {
  const [, origin, kind, code] = OUR_LINK.exec(text.trim()) ?? [];
  if (!origin || !kind || !code || !origins.some((ours) => ours?.toLowerCase() === origin.toLowerCase())) return null;
  return { kind: kind.toLowerCase() as ScannedCode['kind'], code };
}
