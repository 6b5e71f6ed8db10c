import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/UI/feedback/Banner';
import { useAutoMode, useAutoModeActions } from '../../../state/autoMode';
import { useIsShortScreen } from '../useIsShortScreen';

const CAUSES = {
  unasked: 'Location is not set up on this phone.',
  denied: 'Location permission is off.',
  whileInUse: 'Location is allowed only while Lanyard is open.',
  approximate: 'Precise location is off.',
  unsupported: 'Expo Go can’t detect arrivals.',
  locationOff: 'Location is off.',
  fenceRefused: 'The phone refused to watch for the office.',
};

export function AutoNoticeBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isShort = useIsShortScreen();
  const { data } = useAutoMode();
  const { turnOn, dismissNotice, openPhoneSettings } = useAutoModeActions();
  if (!data?.notice) return null;

  if (data.notice === 'setupUnfinished') {
    const nextStep = data.office ? 'AutoSetup' : 'Office';
    return (
      <Banner
        icon="navigate"
        hue="primary"
        title="Auto mode isn’t set up yet."
        detail="Lanyard stays in Manual."
        action={{ label: 'Finish', onPress: () => navigation.navigate(nextStep) }}
        onDismiss={dismissNotice}
        compact={isShort}
      />
    );
  }

  if (data.notice === 'granted') {
    return (
      <Banner
        icon="navigate"
        hue="primary"
        title="Location is allowed again."
        action={{ label: 'Use Auto', onPress: turnOn }}
        onDismiss={dismissNotice}
        compact={isShort}
      />
    );
  }

  // The phone's settings can't fix these two, so the button opens the app's Settings tab.
  const needsTheApp = data.notice === 'unsupported' || data.notice === 'unasked';
  const openAppSettings = (): void => navigation.navigate('Tabs', { screen: 'Settings' });
  return (
    <Banner
      icon="warning"
      hue="warning"
      title={CAUSES[data.notice]}
      detail={data.isOn ? 'Auto mode can’t see you arrive.' : 'Lanyard switched to Manual.'}
      action={{ label: 'Settings', onPress: needsTheApp ? openAppSettings : openPhoneSettings }}
      onDismiss={dismissNotice}
      compact={isShort}
    />
  );
}
