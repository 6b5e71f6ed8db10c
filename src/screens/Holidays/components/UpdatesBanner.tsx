import { useState, type ReactElement } from 'react';

import { UpdatesSheet } from './UpdatesSheet';
import { Banner } from '../../../components/UI/feedback/Banner';
import type { ListUpdate } from '../../../core/holidays/updates';
import { countOf } from '../../../core/wording/amounts';

export function UpdatesBanner({ updates }: { updates: ListUpdate[] }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const dates = new Set(updates.flatMap(({ days }) => days.map(({ date }) => date)));
  return (
    <>
      <Banner
        icon="flag"
        hue="primary"
        title="The list has been updated"
        detail={`It differs from yours on ${countOf(dates.size, 'coming day')}.`}
        action={{ label: 'Review', onPress: () => setOpen(true) }}
      />
      {isOpen && <UpdatesSheet updates={updates} onClose={() => setOpen(false)} />}
    </>
  );
}
