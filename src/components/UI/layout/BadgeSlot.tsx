import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from '../../../theme/useTheme';

/** The punched slot that makes a card an office badge. */
export const BadgeSlot = memo(function BadgeSlot(): ReactElement {
  return <View style={useStyles().slot} />;
});

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    slot: {
      position: 'absolute',
      top: 9,
      alignSelf: 'center',
      width: 48,
      height: 10,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: 5,
      backgroundColor: palette.background,
    },
  }),
);
