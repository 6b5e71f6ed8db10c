import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/UI/Banner';
import { usePhoneSettings } from '../../../hooks/usePhoneSettings';
import { useAutoMode } from '../../../state/autoMode';

const CAUSES = {
  denied: 'Location permission is off.',
  whileInUse: 'Location is allowed only while Lanyard is open.',
  approximate: 'Precise location is off.',
  unsupported: 'Expo Go can’t detect arrivals.',
  locationOff: 'Location is off.',
  fenceRefused: 'The phone refused to watch for the office.',
};

export function AutoNoticeBanner(): ReactElement | null {
  const navigation = useNavigation();
  const phoneSettings = usePhoneSettings();
  const { view, turnOn, turnOff } = useAutoMode();
  if (!view?.notice) return null;

  if (view.notice === 'granted') {
    return (
      <Banner
        icon="navigate"
        hue="primary"
        title="Location is allowed again."
        action={{ label: 'Use Auto', onPress: turnOn }}
        onDismiss={turnOff}
      />
    );
  }

  // No phone setting helps Expo Go, so that banner leads to the app's own.
  const appSettings = {
    label: 'Settings',
    onPress: () => navigation.navigate('Tabs', { screen: 'Settings' }),
  };
  return (
    <Banner
      icon="warning"
      hue="warning"
      title={CAUSES[view.notice]}
      detail={view.isOn ? 'Auto mode can’t see you arrive.' : 'Lanyard switched to Manual.'}
      action={view.notice === 'unsupported' ? appSettings : phoneSettings}
      onDismiss={view.isOn ? undefined : turnOff}
    />
  );
}
