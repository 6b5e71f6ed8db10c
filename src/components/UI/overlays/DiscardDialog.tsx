import type { ReactElement } from 'react';

import { Dialog } from './Dialog';

type Props = { onDiscard: () => void; onCancel: () => void };

export function DiscardDialog({ onDiscard, onCancel }: Props): ReactElement {
  return (
    <Dialog
      question="Discard your changes?"
      consequence="They have not been saved."
      confirm={{ label: 'Discard', hue: 'danger', onPress: onDiscard }}
      onCancel={onCancel}
    />
  );
}
