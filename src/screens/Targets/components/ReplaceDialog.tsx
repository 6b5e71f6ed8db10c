import type { ReactElement } from 'react';

import { Dialog } from '../../../components/UI/overlays/Dialog';
import type { Target } from '../../../core/targets/types';
import { countOf } from '../../../core/wording/amounts';
import { fullDate } from '../../../core/wording/dates';
import { ruleText } from '../../../core/wording/targets';
import { useLocale } from '../../../state/stores';

type Props = { targets: Target[]; onReplace: () => void; onCancel: () => void };

export function ReplaceDialog({ targets, onReplace, onCancel }: Props): ReactElement {
  const locale = useLocale();
  const names = targets.map(
    (target) => `${ruleText(target)}, from ${fullDate(target.from, locale, 'abbreviated')}`,
  );
  return (
    <Dialog
      question={`Replace ${countOf(targets.length, 'later target')}?`}
      consequence={names.join('\n')}
      confirm={{ label: 'Replace', onPress: onReplace }}
      onCancel={onCancel}
    />
  );
}
