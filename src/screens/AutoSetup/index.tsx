import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { CheckInRows } from '../../components/CheckInRows';
import { Button } from '../../components/UI/buttons/Button';
import { EmptyState } from '../../components/UI/feedback/EmptyState';
import { Group } from '../../components/UI/layout/Group';
import { Row } from '../../components/UI/layout/Row';
import { Screen } from '../../components/UI/layout/Screen';
import type { StackProps } from '../../navigation/routes';
import { useAutoModeActions } from '../../state/autoMode';
import { useSettings } from '../../state/settings';

// Apple allows no hint of which answer to give, and iOS holds a closed app's arrivals.
const IOS_WORDING = {
  reason: 'To log Office as you arrive, Lanyard needs your location in the background.',
  prompt: 'Your iPhone asks twice',
  promptHint: 'First about location while you use Lanyard, then in the background.',
  missHint: 'It can’t log while Lanyard is closed. Opening it at the office logs the day.',
};
const ANDROID_WORDING = {
  reason: 'To log Office as you arrive, Lanyard needs your location even when the app is closed.',
  prompt: 'Choose “Allow all the time”',
  promptHint: 'The phone asks in two steps. Keep precise location on.',
  missHint: 'Phones sometimes hold back an arrival. The three buttons always work.',
};

/** Says why background location is wanted, before the system asks. */
export default function AutoSetupScreen({ navigation }: StackProps<'AutoSetup'>): ReactElement {
  const { turnOn } = useAutoModeActions();
  const settings = useSettings();
  const [isAsking, setAsking] = useState(false);
  const isIos = Platform.OS === 'ios';
  const wording = isIos ? IOS_WORDING : ANDROID_WORDING;

  async function handleContinue(): Promise<void> {
    setAsking(true);
    await turnOn();
    navigation.popTo('Tabs', { screen: 'Today' });
  }

  const footer = (
    <>
      <Button label="Continue" busy={isAsking} onPress={handleContinue} />
      {/* Apple allows only the one button here. */}
      {!isIos && <Button label="Not now" look="plain" onPress={navigation.popToTop} />}
    </>
  );
  return (
    <Screen title="Auto mode" query={settings} footer={footer}>
      <EmptyState icon="navigate" message={wording.reason} />
      <Group>
        <Row icon="location" label={wording.prompt} hint={wording.promptHint} />
        <Row
          icon="shield-checkmark"
          hue="success"
          label="Your position is never stored"
          hint="It is compared with the office’s pin, on this phone."
        />
        <Row icon="hand-left" hue="warning" label="Auto can miss a day" hint={wording.missHint} />
      </Group>
      {settings.data && <CheckInRows caption="Safety net" settings={settings.data} />}
    </Screen>
  );
}
