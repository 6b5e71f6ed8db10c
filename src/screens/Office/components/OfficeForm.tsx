import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';

import { OfficePicker } from './OfficePicker';
import { RadiusCard } from './RadiusCard';
import { Button } from '../../../components/UI/buttons/Button';
import { ConfirmedButton } from '../../../components/UI/buttons/ConfirmedButton';
import { DiscardGuard } from '../../../components/UI/forms/DiscardGuard';
import { Field } from '../../../components/UI/forms/Field';
import { FieldError } from '../../../components/UI/forms/FieldError';
import { Screen } from '../../../components/UI/layout/Screen';
import { RADIUS_M, type Point } from '../../../core/auto/coordinates';
import { parseOptionalText } from '../../../core/input/parsed';
import { useAutoModeActions, type AutoModeData } from '../../../state/autoMode';

const DEFAULT_NAME = 'Office';

export function OfficeForm({
  data: { office, isOn, notice },
}: {
  data: AutoModeData;
}): ReactElement {
  const navigation = useNavigation();
  const auto = useAutoModeActions();
  const [pin, setPin] = useState<Point | null>(office);
  const [radiusM, setRadiusM] = useState(office?.radiusM ?? RADIUS_M.initial);
  const [nameText, setNameText] = useState(office?.name ?? '');
  const [triedToSave, setTriedToSave] = useState(false);
  const [isDone, setDone] = useState(false);

  const name = parseOptionalText(nameText, 'name');
  const typed = pin && {
    id: office?.id ?? 'office',
    name: name.value ?? DEFAULT_NAME,
    lat: pin.lat,
    lon: pin.lon,
    radiusM,
  };
  const hasChanges = typed ? !isEqual(typed, office) : nameText !== '';

  function handleSave(): void {
    setTriedToSave(true);
    if (!typed || !name.ok || !auto.saveOffice(typed)) return;

    // Only a new pin leads on to Auto mode's set-up. A new name or radius doesn't.
    const isNewPin = typed.lat !== office?.lat || typed.lon !== office.lon;
    const leadsToAuto = !isOn && (isNewPin || notice === 'setupUnfinished');
    if (leadsToAuto && auto.startSetup()) navigation.navigate('AutoSetup');
    else setDone(true);
  }

  const footer = (
    <>
      <FieldError message={triedToSave && !pin ? 'Place the pin first.' : null} />
      <Button label="Save office" onPress={handleSave} />
    </>
  );
  return (
    <Screen title="Office Location" footer={footer}>
      <OfficePicker pin={pin} radiusM={radiusM} onChange={setPin} />
      <RadiusCard radiusM={radiusM} onChange={setRadiusM} />
      <Field
        label="Name"
        placeholder={DEFAULT_NAME}
        returnKeyType="done"
        value={nameText}
        onChangeText={setNameText}
        error={name.error}
      />
      {office && (
        <ConfirmedButton
          label="Remove office"
          question="Remove this office?"
          consequence="Lanyard will use Manual mode. Your logged days stay."
          verb="Remove"
          onConfirm={() => setDone(auto.removeOffice())}
        />
      )}
      <DiscardGuard hasChanges={hasChanges} isDone={isDone} />
    </Screen>
  );
}
