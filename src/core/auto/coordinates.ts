export type Point = { lat: number; lon: number };

export type OfficeLocation = Point & { id: string; name: string; radiusM: number };

export const RADIUS_M = { min: 100, max: 1000, initial: 200 };

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`([-−+]?)(${NUMBER})(?:°(?:\s*(${NUMBER})['′’](?:\s*(${NUMBER})["″”])?)?)?`;
const PAIR = new RegExp(String.raw`^\(?${ANGLE}\s*([NS]?)[\s,;]+${ANGLE}\s*([EW]?)\)?$`, 'i');

function degreesOf([sign, degrees, minutes, seconds, side]: (string | undefined)[]): number {
  const value = (text = '0'): number => Number(text.replace(',', '.'));
  const size = value(degrees) + value(minutes) / 60 + value(seconds) / 3600;
  return /[-−SW]/i.test(`${sign}${side}`) ? -size : size;
}

/** Reads what map apps copy: decimal degrees, or degrees, minutes and seconds. */
export function parseCoordinates(text: string): Point | null {
  const parts = PAIR.exec(text.trim());
  // "53,481" could be half of a pair with a decimal comma, or a whole pair.
  if (!parts || /^[-−]?\d+,\d+$/.test(text.trim())) return null;
  const point = { lat: degreesOf(parts.slice(1, 6)), lon: degreesOf(parts.slice(6)) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180 ? point : null;
}

export function pointText({ lat, lon }: Point): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function stepRadius(radiusM: number, direction: 1 | -1): number {
  return Math.max(RADIUS_M.min, Math.min(RADIUS_M.max, radiusM + direction * 50));
}
