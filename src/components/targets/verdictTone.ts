import type { JudgedPeriod } from '../../core/targets/judge';
import type { Tone } from '../../theme/palette';

const TONES = { met: 'success', inProgress: 'primary', notMet: 'danger' } as const;

export function verdictTone({ verdict }: JudgedPeriod): Tone {
  return verdict ? TONES[verdict] : 'muted';
}
