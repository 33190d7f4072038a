// The band gauge for black-and-white print: hatched outside the band and solid inside it.
import { GAUGE_RANGE, getGaugeFraction, getSafeBand } from '../status';
import { markup, type Markup } from './markup';

const TRACK_X = 12;
const TRACK_WIDTH = 376;
const HATCH_SPACING = 6;

function getX(ratio: number): number {
  return Math.round(TRACK_X + getGaugeFraction(ratio) * TRACK_WIDTH);
}

/** Returns path data: a triangle that points at ratio, or off the end that ratio lies beyond. */
function getMarkerPath(ratio: number): string {
  if (ratio < GAUGE_RANGE.min) return `M${TRACK_X - 8} 11 l15 -8 v16 z`;
  if (ratio > GAUGE_RANGE.max) return `M${TRACK_X + TRACK_WIDTH + 8} 11 l-15 -8 v16 z`;
  return `M${getX(ratio)} 20 l-9 -15 h18 z`;
}

export function renderGauge(ratio: number | null, targetRatio: number): Markup {
  const band = getSafeBand(targetRatio);
  const hatchPath = Array.from(
    { length: Math.floor(TRACK_WIDTH / HATCH_SPACING) },
    (_, index) => `M${TRACK_X + index * HATCH_SPACING} 39 l${HATCH_SPACING} -16`,
  ).join(' ');
  const tickLabels = [GAUGE_RANGE.min, band.min, targetRatio, band.max, GAUGE_RANGE.max].map(
    (value) => markup`<text x="${getX(value)}" y="54" font-weight="700">${value}</text>`,
  );
  return markup`<svg viewBox="0 0 400 74" role="img" aria-label="Ratio gauge">
<path d="${hatchPath}" stroke="#000" stroke-width="0.6"/>
<rect x="${TRACK_X}" y="23" width="${TRACK_WIDTH}" height="16" rx="3" fill="none" stroke="#000" stroke-width="2"/>
<rect x="${getX(band.min)}" y="23" width="${getX(band.max) - getX(band.min)}" height="16"/>
<path d="M${getX(targetRatio)} 24 v14" stroke="#fff" stroke-width="3"/>
${ratio !== null && markup`<path class="marker" d="${getMarkerPath(ratio)}"/>`}
${tickLabels}
<text x="${TRACK_X - 6}" y="69" text-anchor="start">Greener</text>
<text x="${TRACK_X + TRACK_WIDTH + 6}" y="69" text-anchor="end">Browner</text>
</svg>`;
}
