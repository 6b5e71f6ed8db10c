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
import { adviceFor } from '../../../core/targets/advice';
import { ringShares } from '../../../core/targets/progress';
import type { Standing } from '../../../core/targets/standing';
import { officeDaysText } from '../../../core/wording/amounts';
import { monthName } from '../../../core/wording/dates';
import { periodName, targetText } from '../../../core/wording/targets';
import { useLocale } from '../../../state/stores';
import { RADIUS, TYPE } from '../../../theme/tokens';

/** The running period at a glance, drawn as an office badge. */
export function BadgeCard({ standing }: { standing: Standing }): ReactElement {
  const { today, period, counts } = standing;
  const locale = useLocale();
  const navigation = useNavigation();
  const ringSize = useWindowDimensions().height < 900 ? 148 : 192;
  const name = period ? periodName(period, today, locale) : monthName(today);
  const done = period?.done ?? counts.office;
  const planned = period?.planned ?? counts.plannedOffice;
  const targetLine = period ? `Target ${targetText(period.target)}` : 'No target';
  const spoken = `${name}: ${officeDaysText({ counts, total: period })}, ${planned} planned. ${targetLine}`;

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
          <Text variant="cardTitle" tight style={styles.name}>
            {name}
          </Text>
          <Text tone="muted" tight>
            {targetLine}
          </Text>
          <Icon name="chevron-forward" size={14} tone="muted" />
        </View>
        <View style={styles.ring}>
          <ProgressRing
            {...ringShares(period, counts)}
            size={ringSize}
            hue={period?.verdict === 'met' ? 'success' : 'primary'}
          >
            <Text variant="hero" tight numberOfLines={1} adjustsFontSizeToFit>
              {done}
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
              {(period?.required ?? done) === 1 ? 'office day' : 'office days'}
            </Text>
          </ProgressRing>
        </View>
      </Touchable>
      <AdviceLines advice={adviceFor(standing, locale)} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 12, paddingTop: 20, borderRadius: RADIUS.sheet },
  face: { flexGrow: 1, gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 4 },
  name: { flex: 1 },
  // Android gives the whole line the height of its last part, which would clip the big number.
  required: { lineHeight: TYPE.hero.lineHeight },
  ring: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
