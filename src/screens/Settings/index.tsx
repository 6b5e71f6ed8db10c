import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DaysOffRow } from './components/DaysOffRow';
import { EraseRow } from './components/EraseRow';
import { ExportRow } from './components/ExportRow';
import { HomeWorkingRow } from './components/HomeWorkingRow';
import { ModeRow } from './components/ModeRow';
import { TargetRow } from './components/TargetRow';
import { ThemeRow } from './components/ThemeRow';
import { UsualDaysRow } from './components/UsualDaysRow';
import { WeekendRow } from './components/WeekendRow';
import { CheckInRows } from '../../components/CheckInRows';
import { Banner } from '../../components/UI/feedback/Banner';
import { Group } from '../../components/UI/layout/Group';
import { LinkRow } from '../../components/UI/layout/Row';
import { Screen } from '../../components/UI/layout/Screen';
import { useAutoMode } from '../../state/autoMode';
import { useHolidays } from '../../state/holidays';
import { useSaveSettings, useSettings } from '../../state/settings';

export default function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const office = useAutoMode().data?.office;
  const holidays = useHolidays(null).data?.holidays.length;
  const saveSettings = useSaveSettings();
  const query = useSettings();
  const settings = query.data;
  if (!settings) return <Screen title="Settings" query={query} />;

  return (
    <Screen title="Settings" query={query}>
      <Group caption="Tracking">
        <ModeRow mode={settings.mode} />
        <LinkRow
          icon="location"
          label="Office location"
          value={office?.name ?? 'Not set'}
          onPress={() => navigation.navigate('Office')}
        />
        <WeekendRow />
        <DaysOffRow />
        <LinkRow
          icon="flag"
          label="Public holidays"
          value={holidays ? `${holidays} this year` : 'None'}
          onPress={() => navigation.navigate('Holidays')}
        />
        <HomeWorkingRow settings={settings} />
      </Group>
      <Group caption="Targets">
        <TargetRow />
        <UsualDaysRow />
      </Group>
      <CheckInRows caption="Reminder" settings={settings} />
      <Group caption="Appearance">
        <ThemeRow theme={settings.theme} onChange={(theme) => saveSettings({ theme })} />
      </Group>
      <Group caption="Data">
        <ExportRow />
        <LinkRow
          icon="download-outline"
          hue="secondary"
          label="Import data"
          onPress={() => navigation.navigate('Import')}
        />
        <EraseRow />
      </Group>
      <Banner
        icon="shield-checkmark"
        hue="success"
        title="All your data stays on this phone"
        detail="No account, no server, no analytics."
        action={{ label: 'Privacy', onPress: () => navigation.navigate('Privacy') }}
      />
    </Screen>
  );
}
