import type { ReactElement } from 'react';

import { Dialog } from '../../../components/UI/overlays/Dialog';
import type { ChangeScope } from '../../../core/time/periods';

/** Asked before a change that could alter a month that has been reported already. */
export function ChangeScopeDialog({
  onChoose,
  onCancel,
}: {
  onChoose: (scope: ChangeScope) => void;
  onCancel: () => void;
}): ReactElement {
  return (
    <Dialog
      question="Change earlier months too?"
      consequence="“From this month on” leaves your old reports as they are. “All months” counts them again."
      confirm={{ label: 'From this month on', onPress: () => onChoose('fromThisMonth') }}
      alternatives={[{ label: 'All months', onPress: () => onChoose('allMonths') }]}
      onCancel={onCancel}
    />
  );
}
