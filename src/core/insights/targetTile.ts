import type { Insights } from './insights';
import type { TargetResult } from '../targets/judge';
import type { Summary } from '../targets/summary';
import { monthsBetween } from '../time/days';
import { listText } from '../wording/amounts';
import { monthName } from '../wording/dates';
import { doneText, periodsMetText, resultText } from '../wording/targets';

type Tile = { value: string; caption: string };

function resultTile(result: TargetResult): Tile {
  const caption = result.verdict === 'met' ? 'Target met' : resultText(result);
  return { value: doneText(result), caption };
}

export function targetTile({ summary: { total }, periods }: Insights): Tile {
  if (total) return resultTile(total);
  const judged = periods.filter(({ verdict }) => verdict !== null);
  const met = judged.length > 1 && periodsMetText(judged);
  if (met) return { value: met.count, caption: met.words };
  const only = judged[0] ?? periods[0];
  return only ? resultTile(only) : { value: '–', caption: 'No target' };
}

/** Null unless monthly targets are added up over only some of the months. */
export function judgedMonthsText({ range, periods, total }: Summary): string | null {
  if (!total || periods.length > monthsBetween(range.first, range.last)) return null;
  const names = listText(
    periods.map((month) =>
      monthName(month.range.first, periods.length > 3 ? 'abbreviated' : 'wide'),
    ),
  );
  return `The target covers only ${names}.`;
}
