import type { ReactElement } from 'react';

import { ReportForm } from './components/ReportForm';
import { Screen } from '../../components/UI/layout/Screen';
import { runningPeriod } from '../../core/report/period';
import type { StackProps } from '../../navigation/routes';
import { useReportSetup } from '../../state/report';

export default function ReportScreen({ route }: StackProps<'Report'>): ReactElement {
  const query = useReportSetup();
  if (!query.data) return <Screen title="Report" query={query} />;
  return <ReportForm setup={query.data} firstPeriod={route.params ?? runningPeriod(query.data)} />;
}
