import { useServices } from '../state/base/defineStore';
import { useSnackbar } from '../state/snackbar';

/** The banner action that opens Lanyard's page in the phone's own settings. */
export function usePhoneSettings(): { label: string; onPress: () => void } {
  const { systemUi } = useServices();
  const { showFailure } = useSnackbar();
  return {
    label: 'Settings',
    onPress: () =>
      systemUi
        .openSettings()
        .catch((error) => showFailure(error, 'Couldn’t open the phone’s settings.')),
  };
}
