import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { Group } from '../../components/UI/Group';
import { Row } from '../../components/UI/Row';
import { Screen } from '../../components/UI/Screen';
import type { StackProps } from '../../navigation/routes';
import { useAutoMode } from '../../state/autoMode';

const ALWAYS = Platform.OS === 'ios' ? '“Always Allow”' : '“Allow all the time”';

/** Says why background location is wanted, before the system asks. */
export default function AutoSetupScreen({ navigation }: StackProps<'AutoSetup'>): ReactElement {
  const { turnOn } = useAutoMode();
  const [isAsking, setAsking] = useState(false);

  async function ask(): Promise<void> {
    setAsking(true);
    await turnOn();
    navigation.popTo('Tabs', { screen: 'Today' });
  }

  const footer = (
    <>
      <Button label="Continue" busy={isAsking} onPress={ask} />
      <Button label="Not now" look="plain" onPress={navigation.popToTop} />
    </>
  );
  return (
    <Screen title="Auto mode" footer={footer}>
      <EmptyState
        icon="navigate"
        message="To log Office as you arrive, Lanyard needs your location even when the app is closed."
      />
      <Group>
        <Row
          icon="location"
          label={`Choose ${ALWAYS}`}
          hint="The phone asks in two steps. Keep precise location on."
        />
        <Row
          icon="shield-checkmark"
          hue="success"
          label="Your position is never stored"
          hint="It is compared with the office’s pin, on this phone."
        />
        <Row
          icon="hand-left"
          hue="warning"
          label="Auto can miss a day"
          hint="Phones sometimes hold back an arrival. The three buttons always work."
        />
      </Group>
    </Screen>
  );
}
