import type { ReactElement } from 'react';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { IconText } from '../IconText';

export function FieldError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  return message ? <IconText icon="alert-circle" tone="danger" text={message} /> : null;
}
