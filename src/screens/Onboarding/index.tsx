import { useState, type ReactElement } from 'react';

import { BadgeHero } from './components/BadgeHero';
import { FirstTarget } from './components/FirstTarget';
import { ModeChoice } from '../../components/ModeChoice';
import { Button } from '../../components/UI/buttons/Button';
import { IconText } from '../../components/UI/IconText';
import { Heading } from '../../components/UI/layout/Heading';
import { Screen } from '../../components/UI/layout/Screen';
import type { Settings } from '../../core/settings/settings';
import { parseTarget, type TargetDraft } from '../../core/targets/draft';
import type { StackProps } from '../../navigation/routes';
import { useMonth } from '../../state/calendar';
import { useFinishOnboarding } from '../../state/onboarding';

export default function OnboardingScreen({ navigation }: StackProps<'Onboarding'>): ReactElement {
  const finishOnboarding = useFinishOnboarding();
  const query = useMonth(null);
  const [mode, setMode] = useState<Settings['mode']>('manual');
  const [draft, setDraft] = useState<TargetDraft | null>(null);
  const [error, setError] = useState<string>();
  if (!query.data) return <Screen query={query} />;
  const { month, summary } = query.data;

  function handleEdit(next: TargetDraft | null): void {
    setDraft(next);
    setError(undefined);
  }

  function handleStart(): void {
    const target = draft && parseTarget(draft, { ...summary.counts, month });
    if (target?.error) setError(target.error);
    else finishOnboarding(mode, target?.value ?? null);
  }

  return (
    <Screen query={query} footer={<Button label="Get started" onPress={handleStart} />}>
      <BadgeHero onSkip={() => finishOnboarding('manual', null)} />
      <Heading title="How do you want to log days?" />
      <ModeChoice value={mode} onChange={setMode} />
      <FirstTarget draft={draft} onChange={handleEdit} error={error} />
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
