import type { ReactElement } from 'react';

import { AutoNoticeBanner } from './AutoNoticeBanner';
import { BackupOffer } from './BackupOffer';
import { CatchUp } from './CatchUp';
import { FillOffer } from './FillOffer';
import { HolidayOffer } from '../../../components/HolidayOffer';
import type { Prompt } from '../../../core/today/prompts';
import type { TodayData } from '../../../state/today';

type Props = { prompt: Prompt; data: TodayData };

export function TodayPrompt({ prompt, data }: Props): ReactElement | null {
  switch (prompt) {
    case 'autoNotice':
      return <AutoNoticeBanner />;
    case 'catchUp':
      return data.catchUp && <CatchUp {...data.catchUp} />;
    case 'fill':
      return <FillOffer dates={data.earlierDates} />;
    case 'holidays':
      return <HolidayOffer />;
    case 'backup':
      return <BackupOffer />;
  }
}
