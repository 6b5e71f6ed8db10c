import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../components/UI/buttons/Touchable';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import { fullDate } from '../../../core/wording/dates';
import { noteTitle } from '../../../core/wording/notes';
import type { NoteSummary } from '../../../state/notes';
import { useLocale } from '../../../state/stores';

type Props = { note: NoteSummary; edited: string; onPress: () => void };

export function NoteCard({ note, edited, onPress }: Props): ReactElement {
  const locale = useLocale();
  const title = noteTitle(note.title);
  const link = note.linkedDate ? ` · for ${fullDate(note.linkedDate, locale, 'abbreviated')}` : '';

  return (
    <Touchable
      aria-label={`${title}, edited ${edited}`}
      accessibilityHint={note.preview}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <Text variant="row" strong numberOfLines={2}>
          {title}
        </Text>
        {note.preview !== '' && <Text numberOfLines={2}>{note.preview}</Text>}
        <Text variant="caption" tone="muted">
          Edited {edited}
          {link}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingVertical: 12 } });
