import { useState, type ReactElement } from 'react';

import { ChangeScopeDialog } from './ChangeScopeDialog';
import { Button } from '../../../components/UI/buttons/Button';
import { ConfirmedButton } from '../../../components/UI/buttons/ConfirmedButton';
import type { ChangeScope } from '../../../core/time/periods';

const LABEL = 'Remove list';

type Props = { hasEarlierEntries: boolean; onRemove: (scope: ChangeScope) => void };

export function RemoveListButton({ hasEarlierEntries, onRemove }: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);

  function handleChoose(scope: ChangeScope): void {
    setAsking(false);
    onRemove(scope);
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
      {isAsking && <ChangeScopeDialog onChoose={handleChoose} onCancel={() => setAsking(false)} />}
    </>
  );
}
