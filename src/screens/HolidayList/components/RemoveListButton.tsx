import { useState, type ReactElement } from 'react';

import { ReachDialog } from '../../../components/ReachDialog';
import { Button } from '../../../components/UI/Button';
import { ConfirmedButton } from '../../../components/UI/ConfirmedButton';
import type { Reach } from '../../../core/time/periods';

const LABEL = 'Remove list';

type Props = { hasEarlierEntries: boolean; onRemove: (reach: Reach) => void };

export function RemoveListButton({ hasEarlierEntries, onRemove }: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);

  function handleChoose(reach: Reach): void {
    setAsking(false);
    onRemove(reach);
  }

  if (!hasEarlierEntries) {
    return (
      <ConfirmedButton
        label={LABEL}
        small
        question="Remove this list?"
        consequence="Its holidays become working days. Days that you added yourself stay."
        verb="Remove"
        onConfirm={() => onRemove('allMonths')}
      />
    );
  }
  return (
    <>
      <Button label={LABEL} small look="plain" hue="danger" onPress={() => setAsking(true)} />
      {isAsking && <ReachDialog onChoose={handleChoose} onCancel={() => setAsking(false)} />}
    </>
  );
}
