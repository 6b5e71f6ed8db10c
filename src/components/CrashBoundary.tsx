import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Trouble } from './Trouble';
import { useServices } from '../state/services';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Trouble
      message="Something went wrong on this screen. Your records are safe."
      onRetry={resetErrorBoundary}
    />
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { logError } = useServices();
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={(error) => logError(error)}>
      {children}
    </ErrorBoundary>
  );
}
