// The weekend, days off, holidays and targets decide a month's figures. So in a merge, a month
// takes each of them whole from one side.
import type { UserData } from './format';
import { monthOf, eachMonth, yearOf, type Month } from '../time/days';

export type FileMonths = {
  /** Every month at which the side can change, in order. */
  span: Month[];
  /** A past month that only the phone has logged. Its figures stand. */
  isSettled: (month: Month) => boolean;
  /** For a rule never set on the phone: every month that is not settled. */
  ifUnset: (month: Month) => boolean;
  /** For a rule that the phone has, with rows of its own in the given months. */
  ifSet: (phoneRows: Month[]) => (month: Month) => boolean;
  /** The months of the file's history that end before the phone's begins. */
  earlier: Month[];
};

function earliest(months: Iterable<Month>, latest: Month): Month {
  return [...months].reduce((first, month) => (month < first ? month : first), latest);
}

function loggedMonths({ entries }: UserData): Set<Month> {
  return new Set(entries.map(({ date }) => monthOf(date)));
}

/** Which months take a rule from the file. */
export function fileMonths(phone: UserData, file: UserData, thisMonth: Month): FileMonths {
  const onPhone = loggedMonths(phone);
  const inFile = loggedMonths(file);
  const phoneStart = earliest(onPhone, thisMonth);
  const start = earliest(inFile, phoneStart);
  const fileStartsFirst = start < phoneStart;
  // From January, so that quarter and year reports stand too.
  const span = eachMonth(`${yearOf(start)}-01`, thisMonth);
  const isSettled = (month: Month): boolean =>
    month < thisMonth && onPhone.has(month) && !inFile.has(month);

  return {
    span,
    isSettled,
    ifUnset: (month) => !isSettled(month),
    ifSet(phoneRows) {
      // A file with no earlier days may be this phone's own, so it overrides none of its rows.
      const end = fileStartsFirst ? phoneStart : earliest(phoneRows, phoneStart);
      return (month) => month < end;
    },
    earlier: fileStartsFirst ? span.filter((month) => month < phoneStart) : [],
  };
}
