import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncedChange } from '../../../hooks/useAnnouncement';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../Text';

type Props = {
  title: string;
  /** What one step is, for the arrows' labels: "month". */
  unit: string;
  onStep: (direction: 1 | -1) => void;
  atStart?: boolean;
  atEnd?: boolean;
};

export function Pager({ title, unit, onStep, atStart, atEnd }: Props): ReactElement {
  useAnnouncedChange(title);
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={atStart}
        onPress={() => onStep(-1)}
      />
      <Text variant="cardTitle" tight role="heading" centered style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
