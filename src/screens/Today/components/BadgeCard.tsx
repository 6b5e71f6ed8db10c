import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AdviceLines } from './AdviceLines';
import { Touchable } from '../../../components/UI/buttons/Touchable';
import { ProgressRing } from '../../../components/UI/feedback/ProgressRing';
import { Icon } from '../../../components/UI/Icon';
import { BadgeSlot } from '../../../components/UI/layout/BadgeSlot';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { DayCounts } from '../../../core/attendance/counts';
import { adviceFor } from '../../../core/targets/advice';
import type { JudgedPeriod } from '../../../core/targets/judge';
import { ringShares } from '../../../core/targets/progress';
import type { Day } from '../../../core/time/days';
import { officeDaysText, targetText } from '../../../core/wording/amounts';
import { monthName } from '../../../core/wording/dates';
import { RADIUS, TYPE } from '../../../theme/tokens';

type Props = { today: Day; period: JudgedPeriod | null; monthCounts: DayCounts };

/** The running period at a glance, drawn as an office badge. */
export function BadgeCard({ today, period, monthCounts }: Props): ReactElement {
  const navigation = useNavigation();
  const ringSize = useWindowDimensions().height < 900 ? 148 : 192;
  const { office, plannedOffice } = monthCounts;
  const targetLine = period ? `Target ${targetText(period.target)}` : 'No target';
  const spoken = `${monthName(today)}: ${officeDaysText({ counts: monthCounts, total: period })}, ${plannedOffice} planned. ${targetLine}`;

  return (
    <Card style={styles.card}>
      <BadgeSlot />
      <Touchable
        aria-label={spoken}
        accessibilityHint="Opens Targets"
        onPress={() => navigation.navigate('Targets')}
        style={styles.face}
      >
        <View style={styles.heading}>
          <Text variant="cardTitle" tight style={styles.month}>
            {monthName(today)}
          </Text>
          <Text tone="muted" tight>
            {targetLine}
          </Text>
          <Icon name="chevron-forward" size={14} tone="muted" />
        </View>
        <View style={styles.ring}>
          <ProgressRing
            {...ringShares(period, monthCounts)}
            size={ringSize}
            hue={period?.verdict === 'met' ? 'success' : 'primary'}
          >
            <Text variant="hero" tight numberOfLines={1} adjustsFontSizeToFit>
              {office}
              {period && (
                <Text
                  variant="row"
                  tone="muted"
                  strong
                  tight
                  style={styles.required}
                >{` of ${period.required}`}</Text>
              )}
            </Text>
            <Text variant="caption" tone="muted" tight>
              {(period?.required ?? office) === 1 ? 'office day' : 'office days'}
            </Text>
          </ProgressRing>
        </View>
      </Touchable>
      <AdviceLines advice={adviceFor(period, monthCounts)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 12, paddingTop: 20, borderRadius: RADIUS.sheet },
  face: { flexGrow: 1, gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 4 },
  month: { flex: 1 },
  // Android gives the whole line the height of its last part, which would clip the big number.
  required: { lineHeight: TYPE.hero.lineHeight },
  ring: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
