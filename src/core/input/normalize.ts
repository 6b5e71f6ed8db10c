// Letters that Unicode does not take apart into a base and an accent.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};

// Normalising sorts each run of accents in quadratic time, so long text goes a piece at a time.
const PIECE = /.{1,500}/gu;

/** Text as a search compares it: no case, no accents, no stray spaces. */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .replace(PIECE, (piece) => piece.normalize('NFD'))
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς’‘]/g, (letter) => PLAIN[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
