import type { ReactElement } from 'react';

import { SalaryForm } from './components/SalaryForm';
import { Screen } from '../../components/UI/layout/Screen';
import { useSalary } from '../../state/salary';

export default function SalaryScreen(): ReactElement {
  const query = useSalary();
  return query.data ? (
    <SalaryForm data={query.data} />
  ) : (
    <Screen title="Salary Reminder" query={query} />
  );
}
