/** In points. */
export type Paper = { width: number; height: number; margin: number };

const A4: Paper = { width: 595, height: 842, margin: 40 };
const LETTER: Paper = { width: 612, height: 792, margin: 40 };

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperFor(region: string | null): Paper {
  return region !== null && LETTER_REGIONS.includes(region) ? LETTER : A4;
}
