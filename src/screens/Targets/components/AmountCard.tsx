import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../../../components/UI/buttons/IconButton';
import { FieldError } from '../../../components/UI/forms/FieldError';
import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import {
  commonDays,
  parseValue,
  stepValue,
  type AmountDraft,
  type AmountLimits,
} from '../../../core/targets/amountDraft';
import { intervalNoun } from '../../../core/wording/targets';
import { RADIUS, TIGHT_TEXT_SCALE, TYPE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

const COMMON_PERCENTS = [20, 40, 50, 60, 80];

type Props = {
  draft: AmountDraft;
  limits: AmountLimits;
  /** An empty field is no error until the user tries to save. */
  showsEmptyError: boolean;
  onChange: (change: Partial<AmountDraft>) => void;
};

export function AmountCard({ draft, limits, showsEmptyError, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { schedule, maxDays } = limits;
  const isPercent = draft.type === 'percent';
  const text = draft[draft.type];
  const error = showsEmptyError || text !== '' ? parseValue(draft, limits).error : undefined;
  const presets = (isPercent ? COMMON_PERCENTS : commonDays(schedule)).map((value) => ({
    value: String(value),
    label: isPercent ? `${value}%` : String(value),
  }));
  const daysCaption = schedule.rolling
    ? `office days a ${schedule.unit}, on average`
    : `office days in the ${intervalNoun(schedule)}`;

  const setText = (next: string): void => onChange({ [draft.type]: next });
  const step = (direction: 1 | -1): void => setText(stepValue(draft, direction, maxDays));

  return (
    <Card>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="Lower the target"
          hue="primary"
          size={52}
          onPress={() => step(-1)}
        />
        <TextInput
          aria-label={isPercent ? 'Percent of working days' : 'Office days'}
          inputMode={isPercent || schedule.rolling ? 'decimal' : 'numeric'}
          value={text}
          onChangeText={setText}
          selectTextOnFocus
          returnKeyType="done"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={[styles.input, error !== undefined && styles.wrong]}
        />
        <IconButton
          icon="add"
          label="Raise the target"
          hue="primary"
          size={52}
          onPress={() => step(1)}
        />
      </View>
      <Text tone="muted" centered style={styles.caption}>
        {isPercent ? '% of working days' : daysCaption}
      </Text>
      <FieldError message={error} />
      <RadioGroup
        label="Common targets"
        look="chips"
        options={presets}
        value={text}
        onChange={setText}
      />
    </Card>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: 8,
    },
    input: {
      flex: 1,
      minWidth: 0,
      maxWidth: 150,
      minHeight: 60,
      padding: 0,
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: RADIUS.field,
      fontSize: TYPE.hero.fontSize,
      fontWeight: TYPE.hero.fontWeight,
      textAlign: 'center',
      color: palette.text,
    },
    wrong: { borderWidth: 2, borderColor: palette.danger.ink },
    caption: { marginTop: -6 },
  }),
);
