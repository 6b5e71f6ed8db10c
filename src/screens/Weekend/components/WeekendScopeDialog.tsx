import type { ReactElement } from 'react';

import { Dialog } from '../../../components/UI/overlays/Dialog';
import type { WeekendScope } from '../../../core/attendance/weekends';

type Props = { onChoose: (scope: WeekendScope) => void; onCancel: () => void };

export function WeekendScopeDialog({ onChoose, onCancel }: Props): ReactElement {
  return (
    <Dialog
      question="When does the change start?"
      consequence="Months before then keep the weekend they had, so your old reports stand. “All months” counts them again."
      confirm={{ label: 'From this month on', onPress: () => onChoose('fromThisMonth') }}
      alternatives={[
        { label: 'From next month', onPress: () => onChoose('fromNextMonth') },
        { label: 'All months', onPress: () => onChoose('allMonths') },
      ]}
      onCancel={onCancel}
    />
  );
}
