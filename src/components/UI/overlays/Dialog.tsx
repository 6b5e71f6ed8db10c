import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Overlay } from './Overlay';
import type { Hue } from '../../../theme/palette';
import { GUTTER, RADIUS } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';
import { Button } from '../buttons/Button';
import type { Action } from '../buttons/Link';
import { Text } from '../Text';

type Props = {
  question: string;
  consequence: string;
  confirm: Action & { hue?: Hue };
  /** Other ways to say yes. */
  alternatives?: Action[];
  onCancel: () => void;
};

export function Dialog({
  question,
  consequence,
  confirm,
  alternatives,
  onCancel,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Overlay place="center" onClose={onCancel}>
      <View testID="overlay" role="alertdialog" style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
          <Text variant="sheetTitle" role="heading">
            {question}
          </Text>
          <Text tone="muted">{consequence}</Text>
          {alternatives ? (
            <>
              <Button {...confirm} />
              {alternatives.map((action) => (
                <Button key={action.label} {...action} look="dashed" />
              ))}
              <Button label="Cancel" look="plain" onPress={onCancel} />
            </>
          ) : (
            <View style={styles.pair}>
              <Button label="Cancel" look="dashed" onPress={onCancel} style={styles.half} />
              <Button {...confirm} style={styles.half} />
            </View>
          )}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    dialog: {
      flexShrink: 1,
      marginHorizontal: 24,
      marginBottom: 48,
      borderRadius: RADIUS.sheet,
      backgroundColor: palette.surface,
    },
    body: { gap: 12, padding: GUTTER },
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    half: { flexGrow: 1, minWidth: 104 },
  }),
);
