import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AdviceLines } from './AdviceLines';
import { BadgeSlot } from '../../../components/UI/BadgeSlot';
import { Card } from '../../../components/UI/Card';
import { Icon } from '../../../components/UI/Icon';
import { Ring } from '../../../components/UI/Ring';
import { Tappable } from '../../../components/UI/Tappable';
import { Text } from '../../../components/UI/Text';
import type { MonthFigures } from '../../../core/figures';
import { ringShares } from '../../../core/progress';
import { officeDaysText, targetText } from '../../../core/wording/amounts';
import { monthName } from '../../../core/wording/dates';
import { RADIUS, TYPE } from '../../../theme/tokens';

/** The month at a glance, drawn as an office badge. */
export function BadgeCard({ figures }: { figures: MonthFigures }): ReactElement {
  const navigation = useNavigation();
  const ringSize = useWindowDimensions().height < 900 ? 148 : 192;
  const { month, target, office, plannedOffice, result } = figures;
  const targetLine = target ? `Target ${targetText(target)}` : 'No target';
  const spoken = `${monthName(month)}: ${officeDaysText(figures)}, ${plannedOffice} planned. ${targetLine}`;

  return (
    <Card style={styles.card}>
      <BadgeSlot />
      <Tappable
        aria-label={spoken}
        accessibilityHint="Opens Targets"
        onPress={() => navigation.navigate('Targets')}
        style={styles.face}
      >
        <View style={styles.heading}>
          <Text variant="cardTitle" tight style={styles.month}>
            {monthName(month)}
          </Text>
          <Text tone="muted" tight>
            {targetLine}
          </Text>
          <Icon name="chevron-forward" size={14} tone="muted" />
        </View>
        <View style={styles.ring}>
          <Ring
            {...ringShares(figures)}
            size={ringSize}
            hue={result?.verdict === 'met' ? 'success' : 'primary'}
          >
            <Text variant="hero" tight numberOfLines={1} adjustsFontSizeToFit>
              {office}
              {result && (
                <Text
                  variant="row"
                  tone="muted"
                  strong
                  tight
                  style={styles.required}
                >{` of ${result.required}`}</Text>
              )}
            </Text>
            <Text variant="caption" tone="muted" tight>
              {(result?.required ?? office) === 1 ? 'office day' : 'office days'}
            </Text>
          </Ring>
        </View>
      </Tappable>
      <AdviceLines figures={figures} />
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
