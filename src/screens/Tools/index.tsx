import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tile } from './components/Tile';
import { IconButton } from '../../components/UI/buttons/IconButton';
import type { IconName } from '../../components/UI/Icon';
import { Screen } from '../../components/UI/layout/Screen';
import { NOT_SCHEDULED } from '../../core/notifications/types';
import { useAddCups } from '../../state/coffee';
import { useNotificationStore } from '../../state/stores';
import { useToolSummaries, type Tool, type ToolSummary } from '../../state/toolSummaries';
import type { Hue } from '../../theme/palette';

const ROWS: { tool: Tool; name: string; icon: IconName; hue: Hue }[][] = [
  [
    { tool: 'Notes', name: 'Notes', icon: 'document-text', hue: 'primary' },
    { tool: 'Reminders', name: 'Reminders', icon: 'alarm', hue: 'accent' },
  ],
  [
    { tool: 'Secrets', name: 'Secrets', icon: 'lock-closed', hue: 'slate' },
    { tool: 'Coffee', name: 'Coffee', icon: 'cafe', hue: 'warning' },
  ],
  [
    { tool: 'Focus', name: 'Focus Timer', icon: 'timer-outline', hue: 'secondary' },
    { tool: 'Salary', name: 'Salary Reminder', icon: 'wallet', hue: 'success' },
  ],
];

export default function ToolsScreen(): ReactElement {
  const navigation = useNavigation();
  const addCups = useAddCups();
  const query = useToolSummaries();
  const unscheduled = useNotificationStore((state) => state.unscheduled);

  function warningFor({ owner, warning }: ToolSummary): string | undefined {
    return owner && unscheduled.includes(owner) ? NOT_SCHEDULED : warning;
  }

  return (
    <Screen title="Tools" query={query}>
      {ROWS.map((tiles, row) => (
        <View key={row} style={styles.row}>
          {tiles.map(({ tool, ...look }) => (
            <Tile
              key={tool}
              {...look}
              line={query.data?.[tool].text ?? ''}
              warning={query.data ? warningFor(query.data[tool]) : undefined}
              onPress={() => navigation.navigate(tool)}
              shortcut={
                tool === 'Coffee' && (
                  <IconButton icon="add" label="Add a cup" onPress={() => addCups(1)} />
                )
              }
            />
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, flexDirection: 'row', gap: 12 } });
