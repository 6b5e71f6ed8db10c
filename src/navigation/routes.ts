import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Month } from '../core/time/days';
import type { Period } from '../core/time/periods';
import type { DayRange } from '../core/time/ranges';
import type { Reminder } from '../core/tools/types';

export type TabRoutes = {
  Today: undefined;
  /** With no month, it shows today's. */
  Calendar: { month: Month | null } | undefined;
  Insights: undefined;
  Tools: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Targets: { thisPeriodOnly: boolean } | undefined;
  Weekend: undefined;
  DaysOff: undefined;
  HomeWorking: undefined;
  /** With no period, it opens on the target's running one, or on this month. */
  Report: Period | undefined;
  Office: undefined;
  AutoSetup: undefined;
  Notes: undefined;
  Reminders: undefined;
  Secrets: undefined;
  Coffee: undefined;
  Focus: undefined;
  Salary: undefined;
  NoteEditor: { id: string };
  ReminderEditor: Reminder | undefined;
  Export: undefined;
  Import: undefined;
  Holidays: undefined;
  HolidayList: undefined;
  UsualDays: undefined;
  FillDays: DayRange;
  Privacy: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

// React Navigation's way of typing useNavigation everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
