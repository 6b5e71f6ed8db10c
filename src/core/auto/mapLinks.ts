import { parseCoordinates, type Point } from './coordinates';

const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
// The pair must end there, or the address "55, 2nd Street" would pass for one.
const PAIR = String.raw`${DEGREES}, *${DEGREES}(?= *(?:$|[,&/?#(]))`;

// A link can hold both a place and the middle of the view, so the place comes first.
const PATTERNS = [
  `^.*!3d${DEGREES}!4d${DEGREES}`,
  `[?&](?:coordinate|q|query|destination|daddr)=(?:loc:)?${PAIR}`,
  `/maps/(?:place|search)/${PAIR}`,
  `[?&](?:ll|center)=${PAIR}`,
  // A route's view is centred halfway along it, which is nowhere near the office.
  `^(?!.*/maps/dir/).*/@${PAIR}`,
].map((pattern) => new RegExp(pattern));

/** A map app may share a place's name along with its link. */
export function findLink(text: string): string | null {
  return /(?:https?:\/\/|\w\.[a-z]{2,}\/)\S*/i.exec(text)?.[0] ?? null;
}

/** The coordinates written in a Google or Apple Maps link. The link is never opened. */
export function parseMapLink(link: string): Point | null {
  const plain = link.replace(/%2C/gi, ',').replace(/%20|\+/g, ' ');
  const match = PATTERNS.map((pattern) => pattern.exec(plain)).find(Boolean);
  return match ? parseCoordinates(`${match[1]}, ${match[2]}`) : null;
}
