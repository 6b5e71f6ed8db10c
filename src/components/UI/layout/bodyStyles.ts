import { StyleSheet } from 'react-native';

import { GUTTER } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

/** What TabScreenBody and StackScreenBody have in common. */
export const useBodyStyles = themedStyles((palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER },
    snackbar: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
    footer: {
      gap: 8,
      paddingHorizontal: GUTTER,
      paddingTop: 4,
      backgroundColor: palette.background,
    },
  }),
);
