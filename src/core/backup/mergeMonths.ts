import type { UserData } from './format';
import { eachMonth, monthOf, yearOf, type Day, type Month } from '../time/days';

// The weekend, days off, holidays and targets decide a month's figures. So in a merge, a month
// takes each of them whole from one side.
export type MergeMonths = {
  /** Every month from the first logged year to this month, in order. */
  all: Month[];
  /** The months before the phone's first entry. Empty unless the file's entries start earlier. */
  beforePhone: Month[];
  /** A past month that has entries only on the phone. A merge must not change its figures. */
  isPhoneOnly: (month: Month) => boolean;
  /** Returns a function that says whether a month takes the rule from the file. */
  takenFromFile: (rule: RuleOnPhone) => (month: Month) => boolean;
};

type RuleOnPhone = {
  /** Whether the user ever set this rule on the phone. */
  isSet: boolean;
  /** The dates of the phone's own rows for it. */
  dates: Day[];
};

function earliest(months: Iterable<Month>, latest: Month): Month {
  return [...months].reduce((first, month) => (month < first ? month : first), latest);
}

function loggedMonths({ entries }: UserData): Set<Month> {
  return new Set(entries.map(({ date }) => monthOf(date)));
}

export function mergeMonths(phone: UserData, file: UserData, thisMonth: Month): MergeMonths {
  const onPhone = loggedMonths(phone);
  const inFile = loggedMonths(file);
  const phoneStart = earliest(onPhone, thisMonth);
  const start = earliest(inFile, phoneStart);
  const fileStartsFirst = start < phoneStart;
  // From January, so that quarter and year reports keep their figures too.
  const all = eachMonth(`${yearOf(start)}-01`, thisMonth);
  const isPhoneOnly = (month: Month): boolean =>
    month < thisMonth && onPhone.has(month) && !inFile.has(month);

  return {
    all,
    isPhoneOnly,
    takenFromFile({ isSet, dates }) {
      if (!isSet) return (month) => !isPhoneOnly(month);
      // A file that starts no earlier may be this phone's old backup, so it replaces no phone row.
      const end = fileStartsFirst ? phoneStart : earliest(dates.map(monthOf), phoneStart);
      return (month) => month < end;
    },
    beforePhone: fileStartsFirst ? all.filter((month) => month < phoneStart) : [],
  };
}
