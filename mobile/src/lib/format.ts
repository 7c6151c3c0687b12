/** A level is written with a point in every language, like a score. */
export function formatLevel(level: number): string {
  return level.toFixed(2);
}

/** "+0.06", "−0.04" or "±0.00". */
export function formatChange(change: number): string {
  const size = formatLevel(Math.abs(change));
  const sign = Number(size) === 0 ? '±' : change > 0 ? '+' : '−';
  return sign + size;
}

/** "Lena Berger" and "lena_b" both give "LB". */
export function initials(name: string): string {
  const words = name.split(/[\s_]+/).filter(Boolean);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map((word = '') => [...word][0]?.toUpperCase()).join('') || '?';
}

export function firstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

/** Joins the facts that are there with middle dots. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
