import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TARGET_INPUTS, TARGET_TYPES } from '../../../components/targets/targetInputs';
import { Field } from '../../../components/UI/forms/Field';
import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { Heading } from '../../../components/UI/layout/Heading';
import { Text } from '../../../components/UI/Text';
import type { TargetDraft } from '../../../core/targets/draft';

type Preset = { label: string; draft: TargetDraft | null; hint: string };

const NONE: Preset = { label: 'None', draft: null, hint: 'You can set one any time.' };
const OTHER: Preset = {
  label: 'Other',
  draft: { type: 'days', text: '' },
  hint: 'Change it any time.',
};

function percent(text: string, days: string): Preset {
  const hint = `About ${days} days a week. Change it any time.`;
  return { label: `${text}%`, draft: { type: 'percent', text }, hint };
}

const OPTIONS = [NONE, percent('40', '2'), percent('50', '2 or 3'), percent('60', '3'), OTHER].map(
  (preset) => ({ value: preset, label: preset.label }),
);

type Props = {
  draft: TargetDraft | null;
  onChange: (draft: TargetDraft | null) => void;
  error: string | undefined;
};

export function FirstTarget({ draft, onChange, error }: Props): ReactElement {
  const [preset, setPreset] = useState(NONE);

  function handleChoose(next: Preset): void {
    if (next === preset) return;
    setPreset(next);
    onChange(next.draft);
  }

  return (
    <View style={styles.section}>
      <Heading title="Monthly office target" aside="Optional" />
      <RadioGroup
        label="Monthly office target"
        look="chips"
        options={OPTIONS}
        value={preset}
        onChange={handleChoose}
      />
      {preset === OTHER && draft && (
        <>
          <RadioGroup
            label="Target type"
            options={TARGET_TYPES}
            value={draft.type}
            onChange={(type) => onChange({ ...draft, type })}
          />
          <Field
            {...TARGET_INPUTS[draft.type]}
            value={draft.text}
            onChangeText={(text) => onChange({ ...draft, text })}
            returnKeyType="done"
            error={error}
          />
        </>
      )}
      <Text variant="caption" tone="muted">
        {preset.hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ section: { flexGrow: 1, gap: 8, marginTop: 8 } });
