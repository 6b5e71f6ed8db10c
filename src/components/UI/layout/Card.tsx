import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Heading } from './Heading';
import { CARD_PADDING, RADIUS } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

type Props = ViewProps & { title?: string; aside?: ReactNode };

export function Card({ title, aside, style, children, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...rest}>
      {title !== undefined && <Heading title={title} aside={aside} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: CARD_PADDING,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
      boxShadow: palette.shadow,
    },
  }),
);
