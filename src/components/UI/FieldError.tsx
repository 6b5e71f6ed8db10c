import type { ReactElement } from 'react';

import { Remark } from './Remark';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function FieldError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  return message ? <Remark icon="alert-circle" tone="danger" text={message} /> : null;
}
