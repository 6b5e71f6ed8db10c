import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LongGroup } from './LongGroup';
import { dayLook } from '../../../components/days/dayLooks';
import { IconText } from '../../../components/UI/IconText';
import { Heading } from '../../../components/UI/layout/Heading';
import { Row } from '../../../components/UI/layout/Row';
import { Text } from '../../../components/UI/Text';
import type { CalendarDay } from '../../../core/attendance/calendar';
import { chosenNote, type ReportChoices } from '../../../core/report/choices';
import { reportWeeks, statusText, subtotalText, toComeText } from '../../../core/report/days';
import { recordedWithVisitText } from '../../../core/report/recorded';
import type { Report } from '../../../core/report/types';
import { dayRangeText, dayTitle } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';
import { usePalette } from '../../../theme/useTheme';

function DayRow({ day, choices }: { day: CalendarDay; choices: ReportChoices }): ReactElement {
  const locale = useLocale();
  const palette = usePalette();
  const lines = [recordedWithVisitText(day, locale), chosenNote(day, choices)].filter(Boolean);
  return (
    <Row label={dayTitle(day.date, locale, 'abbreviated')} hint={lines.join('\n') || undefined}>
      <Text
        tone={dayLook(day.kind, palette).tone}
        strong={day.entry !== undefined}
        style={styles.status}
      >
        {statusText(day, choices)}
      </Text>
    </Row>
  );
}

type Props = { report: Report; choices: ReportChoices };

export function DayList({ report, choices }: Props): ReactElement {
  const locale = useLocale();
  const toCome = toComeText(report, locale);
  return (
    <>
      <LongGroup
        caption="Day by day"
        items={reportWeeks(report, locale)}
        plural="weeks"
        pageSize={6}
        renderItem={(week) => (
          <View key={week.range.first}>
            <View style={styles.week}>
              <Heading
                title={dayRangeText(week.range, locale)}
                aside={subtotalText(week, report.isPlan)}
              />
            </View>
            {week.days.map((day) => (
              <DayRow key={day.date} day={day} choices={choices} />
            ))}
          </View>
        )}
      />
      {toCome && <IconText icon="hourglass-outline" text={toCome} />}
    </>
  );
}

const styles = StyleSheet.create({
  week: { paddingHorizontal: 12, paddingTop: 12 },
  status: { maxWidth: '50%', textAlign: 'right' },
});
