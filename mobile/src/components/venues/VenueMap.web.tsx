import type { Position } from '@padel/rules';
import type { MouseEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, fonts } from '@/theme';
import { degreesAcross, type VenueMapProps } from './mapProps';

const EDGE = 100;
const RING = 88;

/** A browser gets a plot with north at the top, which needs no tile service. The list holds the same venues for the keyboard. */
export function VenueMap({ centre, radiusKm, venues, selectedId, onSelect }: VenueMapProps): ReactElement {
  const { t } = useTranslation('venues');
  const span = degreesAcross(radiusKm, centre);
  const plot = ({ lat, lng }: Position): { x: number; y: number } => ({
    x: ((((lng - centre.lng + 540) % 360) - 180) / span.lng) * RING,
    y: ((centre.lat - lat) / span.lat) * RING,
  });
  const dots = venues.map((venue) => ({ ...venue, ...plot(venue) }));

  // Dots are too small for a thumb, so a tap anywhere takes the nearest.
  const pickNearest = (event: MouseEvent<SVGSVGElement>): void => {
    const tap = new DOMPoint(event.clientX, event.clientY).matrixTransform(event.currentTarget.getScreenCTM()?.inverse());
    const away = ({ x, y }: { x: number; y: number }): number => Math.hypot(x - tap.x, y - tap.y);
    const [nearest] = [...dots].sort((one, other) => away(one) - away(other));
    if (nearest) onSelect(nearest.id);
  };

  return (
    <svg
      role="img"
      aria-label={t('map.label', { count: venues.length, km: radiusKm })}
      viewBox={`${-EDGE} ${-EDGE} ${2 * EDGE} ${2 * EDGE}`}
      cursor="pointer"
      fontFamily={fonts.bodyStrong}
      fontSize={6.5}
      textAnchor="middle"
      onClick={pickNearest}
    >
      <circle r={RING} fill={colors.greenTint} />
      <circle r={RING / 2} fill="none" stroke={colors.courtLineOnTint} strokeWidth={0.6} />
      <path d={`M${-RING} 0H${RING}M0 ${-RING}V${RING}`} stroke={colors.courtLineOnTint} strokeWidth={0.6} />
      <g fill={colors.muted}>
        <text y={-RING - 3}>{t('map.north')}</text>
        <text y={RING + 8}>{t('km', { km: radiusKm })}</text>
      </g>
      <circle r={2} fill={colors.ink} />
      {dots.map(({ id, name, x, y }) => (
        <circle key={id} cx={x} cy={y} r={4} fill={colors.green} stroke={colors.white}>
          <title>{name}</title>
        </circle>
      ))}
      {dots.map(({ id, x, y }) => id === selectedId && <circle key={id} cx={x} cy={y} r={5.5} fill={colors.lime} stroke={colors.ink} />)}
    </svg>
  );
}
