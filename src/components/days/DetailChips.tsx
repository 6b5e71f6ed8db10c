import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_KIND_ICONS, STATUS_LOOKS } from './dayLooks';
import { entryKindsOf } from '../../core/attendance/details';
import { STATUSES, type DayEntry, type Status } from '../../core/attendance/types';
import { ENTRY_KIND_NAMES, KIND_NAMES } from '../../core/wording/days';
import { useDayActions } from '../../state/days';
import { RadioGroup } from '../UI/forms/RadioGroup';
import { ToggleChip } from '../UI/forms/ToggleChip';
import { Text } from '../UI/Text';

/** A logged day's kind and its other half. Each tap is saved at once. */
export function DetailChips({ entry }: { entry: DayEntry }): ReactElement {
  const { saveDetails, saveOtherHalf } = useDayActions();
  const { date, status, otherHalf } = entry;
  // Never Office, so that no day at the office is claimed unless the user picks it.
  const likelyHalf = status === 'leave' ? 'wfh' : 'leave';
  const halves = STATUSES.filter((other) => other !== status).map((value) => ({
    value,
    label: `½ ${KIND_NAMES[value]}`,
  }));

  const renderKinds = (of: Status): ReactElement[] =>
    entryKindsOf(of).map((kind) => (
      <ToggleChip
        key={kind}
        label={ENTRY_KIND_NAMES[kind]}
        icon={ENTRY_KIND_ICONS[kind]}
        hue={STATUS_LOOKS[of].hue}
        checked={entry.kind === kind}
        onChange={(checked) => saveDetails(date, { kind: checked ? kind : null })}
      />
    ));

  return (
    <View>
      <View style={styles.row}>
        {renderKinds(status)}
        <ToggleChip
          label="Half day"
          icon="contrast"
          hue={STATUS_LOOKS[status].hue}
          checked={otherHalf !== null}
          onChange={(checked) => saveOtherHalf(entry, checked ? likelyHalf : null)}
        />
      </View>
      {otherHalf && (
        <>
          <Text strong aria-hidden style={styles.label}>
            Other half
          </Text>
          <RadioGroup
            label="Other half"
            look="chips"
            hue={STATUS_LOOKS[otherHalf].hue}
            options={halves}
            value={otherHalf}
            onChange={(picked) => saveOtherHalf(entry, picked)}
          />
          <View style={styles.row}>{renderKinds(otherHalf)}</View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  label: { marginTop: 8 },
});
