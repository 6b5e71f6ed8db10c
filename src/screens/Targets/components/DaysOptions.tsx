import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../../components/UI/forms/Field';
import { Group } from '../../../components/UI/layout/Group';
import { SwitchRow } from '../../../components/UI/layout/Row';
import { parseBest, type AmountDraft } from '../../../core/targets/amountDraft';
import type { TargetSchedule } from '../../../core/targets/types';

type Props = {
  draft: AmountDraft;
  schedule: TargetSchedule;
  onChange: (change: Partial<AmountDraft>) => void;
};

/** The choices that only a target in days has. */
export function DaysOptions({ draft, schedule, onChange }: Props): ReactElement {
  const { rolling, length, unit } = schedule;
  const suggestedBest = String(Math.ceil((length * 2) / 3));

  return (
    <Group>
      {rolling && (
        <SwitchRow
          icon="podium"
          label="Count only the best"
          value={draft.best !== null}
          onChange={(isOn) => onChange({ best: isOn ? suggestedBest : null })}
        />
      )}
      {rolling && draft.best !== null && (
        <View style={styles.field}>
          <Field
            label={`Best ${unit}s`}
            unit={`of ${length}`}
            inputMode="numeric"
            returnKeyType="done"
            value={draft.best}
            onChangeText={(best) => onChange({ best })}
            error={parseBest(draft, schedule).error}
          />
        </View>
      )}
      <SwitchRow
        icon="airplane"
        label="Leave and holidays count as office days"
        value={draft.timeOffCounts}
        onChange={(timeOffCounts) => onChange({ timeOffCounts })}
      />
    </Group>
  );
}

const styles = StyleSheet.create({ field: { padding: 12 } });
