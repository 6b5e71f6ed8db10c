import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { ErrorScreen } from './ErrorScreen';
import { useServices } from '../state/services';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ErrorScreen
      message="Something went wrong on this screen. Your records are safe."
      onRetry={resetErrorBoundary}
    />
  );
}

export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { logError } = useServices();
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={(error) => logError(error)}>
      {children}
    </ErrorBoundary>
  );
}
