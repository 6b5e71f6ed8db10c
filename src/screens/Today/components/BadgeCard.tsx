import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NextStepButton } from './NextStepButton';
import { PeriodRing } from './PeriodRing';
import { Button } from '../../../components/UI/buttons/Button';
import { Touchable } from '../../../components/UI/buttons/Touchable';
import { Icon } from '../../../components/UI/Icon';
import { BadgeSlot } from '../../../components/UI/layout/BadgeSlot';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { Advice } from '../../../core/targets/advice';
import type { Standing } from '../../../core/targets/standing';
import { monthName } from '../../../core/wording/dates';
import { progressText, periodName, targetText } from '../../../core/wording/targets';
import { useLocale } from '../../../state/stores';
import { RADIUS } from '../../../theme/tokens';
import { useIsShortScreen } from '../useIsShortScreen';

type Props = { standing: Standing; advice: Advice };

const PdfButton = memo(function PdfButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="PDF"
      icon="share-outline"
      look="plain"
      small
      onPress={() => navigation.navigate('Report')}
      style={styles.share}
    />
  );
});

const BadgeHeading = memo(function BadgeHeading({
  name,
  targetLine,
}: {
  name: string;
  targetLine: string;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="cardTitle" tight>
        {name}
      </Text>
      <View style={styles.target}>
        <Text variant="caption" tone="muted" tight>
          {targetLine}
        </Text>
        <Icon name="chevron-forward" size={12} tone="muted" />
      </View>
    </View>
  );
});

/** The running period at a glance, drawn as an office badge. A short screen lays it on its side. */
export function BadgeCard({ standing, advice }: Props): ReactElement {
  const { today, period, counts } = standing;
  const locale = useLocale();
  const navigation = useNavigation();
  const isShort = useIsShortScreen();
  const { width, height } = useWindowDimensions();
  const isNarrow = width < 360;
  const smallRing = isNarrow ? 88 : 116;
  const fullRing = height < 900 ? 148 : 192;

  const name = period ? periodName(period, today, locale) : monthName(today);
  const targetLine = period ? `Target ${targetText(period.target)}` : 'No target';
  const spoken = `${name}: ${progressText(period, counts)}, ${counts.plannedOffice} planned. ${targetLine}`;

  return (
    <Card style={styles.card}>
      <BadgeSlot />
      <Touchable
        aria-label={`${spoken}. ${advice.headline}. ${advice.detail}`}
        accessibilityHint="Opens Targets"
        onPress={() => navigation.navigate('Targets')}
        style={styles.face}
      >
        <BadgeHeading name={name} targetLine={targetLine} />
        <View style={[styles.body, isShort && styles.sideBySide]}>
          <PeriodRing standing={standing} size={isShort ? smallRing : fullRing} />
          <View style={isShort && styles.beside}>
            <Text variant={isNarrow ? 'body' : 'row'} strong centered={!isShort}>
              {advice.headline}
            </Text>
            <Text tone="muted" centered={!isShort}>
              {advice.detail}
            </Text>
          </View>
        </View>
      </Touchable>
      <PdfButton />
      {advice.nextStep && (
        <NextStepButton step={advice.nextStep} today={today} compact={isNarrow} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 8, padding: 12, paddingTop: 16, borderRadius: RADIUS.sheet },
  face: { flexGrow: 1 },
  // The margin leaves room for the PDF button, which can't be inside another button.
  heading: { marginLeft: 4, marginRight: 76 },
  share: { position: 'absolute', top: 10, right: 2 },
  target: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10 },
  sideBySide: { flexDirection: 'row', gap: 12, marginTop: 6 },
  beside: { flex: 1 },
});
