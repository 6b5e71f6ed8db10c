import { useState, type ReactElement } from 'react';

import { BadgeHero } from './components/BadgeHero';
import { FirstTarget } from './components/FirstTarget';
import { ModeChoice } from '../../components/ModeChoice';
import { Button } from '../../components/UI/buttons/Button';
import { IconText } from '../../components/UI/IconText';
import { Group } from '../../components/UI/layout/Group';
import { Heading } from '../../components/UI/layout/Heading';
import { SwitchRow } from '../../components/UI/layout/Row';
import { Screen } from '../../components/UI/layout/Screen';
import type { Settings } from '../../core/settings/settings';
import { fullDate } from '../../core/wording/dates';
import type { StackProps } from '../../navigation/routes';
import {
  useFirstImportedDay,
  useFinishOnboarding,
  type FirstTargetChoice,
} from '../../state/onboarding';
import { useLocale } from '../../state/stores';

export default function OnboardingScreen({ navigation }: StackProps<'Onboarding'>): ReactElement {
  const finishOnboarding = useFinishOnboarding();
  const [mode, setMode] = useState<Settings['mode']>('manual');
  const [target, setTarget] = useState<FirstTargetChoice>('none');
  const [coversImport, setCoversImport] = useState(false);
  const query = useFirstImportedDay();
  const locale = useLocale();

  const handleStart = (): void => finishOnboarding(mode, target, coversImport ? query.data : null);

  return (
    <Screen query={query} footer={<Button label="Get started" onPress={handleStart} />}>
      <BadgeHero onSkip={() => finishOnboarding('manual', 'none')} />
      <Heading title="How do you want to log days?" />
      <ModeChoice value={mode} onChange={setMode} />
      <FirstTarget value={target} onChange={setTarget} />
      {query.data !== null && typeof target === 'object' && (
        <Group>
          <SwitchRow
            label="Apply it to your imported days"
            hint={`They begin on ${fullDate(query.data, locale)}.`}
            value={coversImport}
            onChange={setCoversImport}
          />
        </Group>
      )}
      <Button
        label="Import a spreadsheet or backup"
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
