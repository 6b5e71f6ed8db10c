import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { RADIUS } from '../../../theme/tokens';
import { Text } from '../Text';

/** A card of rows under a caption. */
export function Group({
  caption,
  children,
}: {
  caption?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      {caption !== undefined && (
        <Text variant="caption" tone="muted" strong role="heading" style={styles.caption}>
          {caption}
        </Text>
      )}
      <Card style={styles.rows}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <Divider inset={12} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  caption: { marginLeft: 4, letterSpacing: 0.6, textTransform: 'uppercase' },
  rows: { gap: 0, padding: 0, borderRadius: RADIUS.button },
});
