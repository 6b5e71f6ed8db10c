import { useState, type ReactElement } from 'react';

import { LinkRow } from '../../../components/UI/layout/Row';
import { Dialog } from '../../../components/UI/overlays/Dialog';
import { useErase } from '../../../state/erase';

export function EraseRow(): ReactElement {
  const { erase, isBusy } = useErase();
  const [isAsking, setAsking] = useState(false);

  function handleConfirm(): void {
    setAsking(false);
    void erase();
  }

  return (
    <>
      <LinkRow
        icon="trash"
        hue="danger"
        label={isBusy ? 'Erasing…' : 'Erase all data'}
        onPress={() => setAsking(!isBusy)}
      />
      {isAsking && (
        <Dialog
          question="Erase all data?"
          consequence="Every entry, note and secret on this phone will be deleted. You can’t undo this."
          confirm={{ label: 'Erase', hue: 'danger', onPress: handleConfirm }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
