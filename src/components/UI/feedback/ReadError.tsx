import type { ReactElement } from 'react';

import { Banner } from './Banner';

export function ReadError({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Banner
      icon="warning"
      hue="danger"
      title="Couldn’t read your records."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
