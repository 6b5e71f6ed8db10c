import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';

/** The title of a card or a section, with optional muted text beside it. */
export function Heading({ title, aside }: { title: string; aside?: ReactNode }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="cardTitle" role="heading" style={styles.text}>
        {title}
      </Text>
      {aside !== undefined && (
        <Text tone="muted" style={styles.text}>
          {aside}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: { flexShrink: 1 },
});
