import { adviceFor, provisionalAdvice, type Advice } from '../targets/advice';
import type { Standing } from '../targets/standing';
import type { Locale } from '../time/locale';

/** First what is losing days now, then what the figures lack, then the rest. */
const PROMPTS = ['autoNotice', 'catchUp', 'fill', 'holidays', 'backup'] as const;

export type Prompt = (typeof PROMPTS)[number];

/** Today shows the first that is due. Each can be dismissed, so none hides the others for good. */
export function choosePrompt(isDue: Record<Prompt, boolean>): Prompt | null {
  return PROMPTS.find((prompt) => isDue[prompt]) ?? null;
}

/** The advice neither repeats the prompt above it, nor judges a user who has only just begun. */
export function adviceUnder(prompt: Prompt | null, standing: Standing, locale: Locale): Advice {
  const { period } = standing;
  const advice = adviceFor(standing, locale);
  const awaitsAnswer =
    prompt === 'fill' || (prompt === 'catchUp' && advice.nextStep?.leadsTo === 'fill');
  return awaitsAnswer && period?.verdict === 'inProgress' ? provisionalAdvice(period) : advice;
}
