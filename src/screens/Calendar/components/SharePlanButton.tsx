import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/UI/buttons/Button';
import { LinkRow } from '../../../components/UI/layout/Row';
import { Sheet } from '../../../components/UI/overlays/Sheet';
import { Text } from '../../../components/UI/Text';
import type { CalendarDay } from '../../../core/attendance/calendar';
import { chatText } from '../../../core/files/write/chat';
import type { Month } from '../../../core/time/days';
import { countOf, listText } from '../../../core/wording/amounts';
import { monthTitle } from '../../../core/wording/dates';
import { usePlanSharing } from '../../../state/sharePlan';

/** Shows only for a month that has office days or leave to come. */
export function SharePlanButton({
  month,
  days,
}: {
  month: Month;
  days: CalendarDay[];
}): ReactElement | null {
  const { shareText, shareCalendar } = usePlanSharing();
  const [isOpen, setOpen] = useState(false);

  const office = days.filter(({ kind }) => kind === 'planned').length;
  const leave = days.filter(({ kind }) => kind === 'bookedLeave').length;
  if (office + leave === 0) return null;

  const text = chatText(days);
  const contents = [
    ...(office > 0 ? [countOf(office, 'office day')] : []),
    ...(leave > 0 ? [`${countOf(leave, 'day')} of leave`] : []),
  ];

  // It closes afterwards, because iOS shows its share sheet on top of this one.
  async function closeAfter(sharing: Promise<boolean>): Promise<void> {
    if (await sharing) setOpen(false);
  }

  return (
    <>
      <Button
        label="Share plan"
        icon="share-outline"
        look="plain"
        small
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Share plan" subtitle={monthTitle(month)} onClose={() => setOpen(false)}>
          <View>
            {text !== null && (
              <LinkRow
                icon="chatbubble"
                label="Text for a chat"
                hint={text}
                onPress={() => closeAfter(shareText(text))}
              />
            )}
            <LinkRow
              icon="calendar"
              label="Calendar file"
              hint={listText(contents)}
              onPress={() => closeAfter(shareCalendar(month))}
            />
          </View>
          <Text variant="caption" tone="muted">
            Your notes and kinds of leave are left out.
          </Text>
        </Sheet>
      )}
    </>
  );
}
