import { useState, type ReactElement } from 'react';

import { BadgeHero } from './components/BadgeHero';
import { FirstTarget } from './components/FirstTarget';
import { ModeChoice } from '../../components/ModeChoice';
import { Button } from '../../components/UI/buttons/Button';
import { IconText } from '../../components/UI/IconText';
import { Heading } from '../../components/UI/layout/Heading';
import { Screen } from '../../components/UI/layout/Screen';
import type { Settings } from '../../core/settings/settings';
import type {} from '../../core/targets/amountDraft';
import type { StackProps } from '../../navigation/routes';
import { useFinishOnboarding, type FirstTargetChoice } from '../../state/onboarding';

export default function OnboardingScreen({ navigation }: StackProps<'Onboarding'>): ReactElement {
  const finishOnboarding = useFinishOnboarding();
  const [mode, setMode] = useState<Settings['mode']>('manual');
  const [target, setTarget] = useState<FirstTargetChoice>('none');

  return (
    <Screen footer={<Button label="Get started" onPress={() => finishOnboarding(mode, target)} />}>
      <BadgeHero onSkip={() => finishOnboarding('manual', 'none')} />
      <Heading title="How do you want to log days?" />
      <ModeChoice value={mode} onChange={setMode} />
      <FirstTarget value={target} onChange={setTarget} />
      <Button
        label="Restore from a backup"
        look="plain"
        small
        onPress={() => navigation.navigate('Import')}
      />
      <IconText
        centered
        icon="shield-checkmark"
        text="No account. Your data stays on this phone."
      />
    </Screen>
  );
}
