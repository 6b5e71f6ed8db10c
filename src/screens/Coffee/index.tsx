import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimitField } from './components/LimitField';
import { WeekChart } from './components/WeekChart';
import { IconButton } from '../../components/UI/buttons/IconButton';
import { IconText } from '../../components/UI/IconText';
import { Card } from '../../components/UI/layout/Card';
import { Screen } from '../../components/UI/layout/Screen';
import { Text } from '../../components/UI/Text';
import { isOverLimit } from '../../core/tools/coffee';
import { useAnnouncedChange } from '../../hooks/useAnnouncement';
import { useAddCups, useCoffee } from '../../state/coffee';
import { useSaveSettings } from '../../state/settings';

export default function CoffeeScreen(): ReactElement {
  const query = useCoffee();
  const addCups = useAddCups();
  const saveSettings = useSaveSettings();
  useAnnouncedChange(`${query.data?.cups ?? 0} today`);
  if (!query.data) return <Screen title="Coffee" query={query} />;

  const { cups, week, limit } = query.data;
  const isOver = isOverLimit(cups, limit);
  const caption = cups === 1 ? 'cup today' : 'cups today';

  return (
    <Screen title="Coffee" query={query}>
      <Card>
        <View style={styles.counter}>
          <IconButton
            icon="remove"
            label="Remove a cup"
            hue="warning"
            size={64}
            disabled={cups === 0}
            onPress={() => addCups(-1)}
          />
          <View accessible aria-label={`${cups} ${caption}`} style={styles.count}>
            <Text variant="hero" tone={isOver ? 'danger' : 'text'} centered tight>
              {cups}
            </Text>
            <Text tone="muted" centered>
              {caption}
            </Text>
          </View>
          <IconButton
            icon="add"
            label="Add a cup"
            hue="warning"
            size={64}
            onPress={() => addCups(1)}
          />
        </View>
        {isOver && (
          <IconText icon="warning" tone="danger" text={`Over your limit of ${limit}`} centered />
        )}
      </Card>
      <WeekChart week={week} limit={limit} />
      <LimitField limit={limit} onChange={(coffeeLimit) => saveSettings({ coffeeLimit })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  count: { flex: 1 },
});
