import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { TARGET_INPUTS } from '../../../components/targets/targetInputs';
import { IconButton } from '../../../components/UI/buttons/IconButton';
import { FieldError } from '../../../components/UI/forms/FieldError';
import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import { stepTarget, type TargetDraft } from '../../../core/targets/draft';
import { RADIUS, TIGHT_TEXT_SCALE, TYPE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

const PRESETS = {
  days: ['4', '8', '10', '12', '16'].map((value) => ({ value, label: value })),
  percent: ['20', '40', '50', '60', '80'].map((value) => ({ value, label: `${value}%` })),
};

const CAPTIONS = { days: 'office days in the month', percent: '% of working days' };

type Props = {
  draft: TargetDraft;
  onChange: (draft: TargetDraft) => void;
  error: string | undefined;
  workingDays: number;
};

export function AmountCard({ draft, onChange, error, workingDays }: Props): ReactElement {
  const styles = useStyles();
  const { label, inputMode } = TARGET_INPUTS[draft.type];
  const setText = (text: string): void => onChange({ ...draft, text });
  const step = (direction: 1 | -1): void => onChange(stepTarget(draft, direction, workingDays));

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
          aria-label={label}
          inputMode={inputMode}
          value={draft.text}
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
        {CAPTIONS[draft.type]}
      </Text>
      <FieldError message={error} />
      <RadioGroup
        label="Common targets"
        look="chips"
        options={PRESETS[draft.type]}
        value={draft.text}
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
