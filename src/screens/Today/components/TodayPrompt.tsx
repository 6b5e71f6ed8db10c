import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';

import { AutoNoticeBanner } from './AutoNoticeBanner';
import { BackupOffer } from './BackupOffer';
import { CatchUp } from './CatchUp';
import { FillOffer } from './FillOffer';
import { HolidayOffer } from '../../../components/HolidayOffer';
import type { Prompt } from '../../../core/today/prompts';
import type { TodayData } from '../../../state/today';

type Props = { prompt: Prompt } & Pick<TodayData, 'catchUp' | 'earlierDates'>;

export const TodayPrompt = memo(function TodayPrompt({
  prompt,
  catchUp,
  earlierDates,
}: Props): ReactElement | null {
  switch (prompt) {
    case 'autoNotice':
      return <AutoNoticeBanner />;
    case 'catchUp':
      return catchUp && <CatchUp {...catchUp} />;
    case 'fill':
      return <FillOffer dates={earlierDates} />;
    case 'holidays':
      return <HolidayOffer />;
    case 'backup':
      return <BackupOffer />;
  }
}, isEqual);
