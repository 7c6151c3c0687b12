// The overlay as Advanced SubStation subtitles, which ffmpeg draws through libass.
import type { OverlayLook } from '@padel/contract';
import { FIXED_PAIRING, overlayFigures, TEAMS, type Score } from '@padel/rules';
import type { Scenes } from './timeline';

const SHORT_SIDE = 720;
const NAME_LENGTH = 18;
const PAST_THE_END_SEC = 23 * 3600;

/** Braces open commands and a backslash starts one. A word joiner after the backslash leaves it a plain character. */
function literal(text: string): string {
  return text.replaceAll('\\', '\\\u2060').replace(/[{}]/g, '\\$&').replace(/\s/g, '\\h');
}

function shortened(name: string): string {
  const letters = [...name.normalize()];
  return letters.length > NAME_LENGTH ? `${letters.slice(0, NAME_LENGTH - 1).join('')}…` : letters.join('');
}

const colour = (hex: string): string => `{\\c&H${hex.slice(5, 7)}${hex.slice(3, 5)}${hex.slice(1, 3)}&}`;
const stamp = (seconds: number): string => new Date(seconds * 1000).toISOString().slice(11, 22);

function board(score: Score, players: Scenes['players'], look: OverlayLook): string {
  const pairing = score.americano?.pairing ?? FIXED_PAIRING;
  const names = TEAMS.map((team) =>
    pairing[team].map((slot) => shortened(players.find((player) => player.slot === slot)?.name ?? '')).join(' · '),
  );
  const width = Math.max(...names.map((name) => name.length));
  return TEAMS.map((team, index) => {
    const { sets, games, points } = overlayFigures(score, team);
    const figures = [...sets, games, points].flatMap((figure) => (figure === null ? [] : String(figure).padStart(3)));
    return `${colour(look[`color${team}`])}█${colour('#FFFFFF')}${literal(` ${names[index]?.padEnd(width)}${figures.join('')}`)}`;
  }).join('\\N');
}

export function scoreSubtitles({ players, timeline }: Scenes, look: OverlayLook): string {
  return [
    '[V4+ Styles]',
    'Format: Name, Fontname, Fontsize, PrimaryColour, OutlineColour, BackColour, Bold, BorderStyle, Outline, Shadow, Alignment, MarginL, MarginR, MarginV',
    `Style: Score,monospace,24,&H00FFFFFF,&HFF000000,&H200F1307,-1,4,0,8,${look.overlayPosition === 'top' ? 7 : 1},24,24,24`,
    '[Events]',
    'Format: Start, End, Style, Text',
    ...timeline.map(
      ({ atSec, score }, index) =>
        `Dialogue: ${stamp(atSec)},${stamp(timeline[index + 1]?.atSec ?? PAST_THE_END_SEC)},Score,${board(score, players, look)}`,
    ),
  ].join('\n');
}

/** Gives the overlay the same size on an upright video as on a wide one. */
export function fittedTo({ width, height }: { width: number; height: number }, subtitles: string): string {
  const scaled = (side: number): number => Math.round((side * SHORT_SIDE) / Math.min(width, height));
  const info = ['[Script Info]', 'ScriptType: v4.00+', 'WrapStyle: 2', 'ScaledBorderAndShadow: yes'];
  return [...info, `PlayResX: ${scaled(width)}`, `PlayResY: ${scaled(height)}`, subtitles, ''].join('\n');
}
