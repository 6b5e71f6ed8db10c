import type { ReactElement } from 'react';

import { SalaryForm } from './components/SalaryForm';
import { Screen } from '../../components/UI/Screen';
import { useSalary } from '../../state/salary';

export default function SalaryScreen(): ReactElement {
  const source = useSalary();
  return source.view ? (
    <SalaryForm view={source.view} />
  ) : (
    <Screen title="Salary Reminder" source={source} />
  );
}
