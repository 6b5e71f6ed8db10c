import { useState, type ReactElement } from 'react';

import { Button } from './Button';
import { Dialog } from '../overlays/Dialog';

type Props = {
  label: string;
  question: string;
  consequence: string;
  verb: string;
  small?: boolean;
  onConfirm: () => void;
};

/** A button for something that can't be undone. It asks first. */
export function ConfirmedButton({ label, verb, small, onConfirm, ...words }: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);

  function handleConfirm(): void {
    setAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button
        label={label}
        look="plain"
        hue="danger"
        small={small}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          {...words}
          confirm={{ label: verb, hue: 'danger', onPress: handleConfirm }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
