import type { ReactElement } from 'react';

import { Group } from '../../../components/UI/layout/Group';
import { SwitchRow } from '../../../components/UI/layout/Row';
import type { ImportChoices, ImportPreview } from '../../../core/files/preview';
import { yearOf } from '../../../core/time/days';
import { countOf } from '../../../core/wording/amounts';
import { fullDate } from '../../../core/wording/dates';
import type { ImportContext } from '../../../state/importDays';
import { useLocale } from '../../../state/stores';

type Props = {
  preview: ImportPreview;
  context: ImportContext;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
};

type Offer = { name: keyof ImportChoices; label: string; hint: string };

/** Only the choices that would make a difference to this file. */
export function ImportOptions({ preview, context, choices, onChange }: Props): ReactElement | null {
  const locale = useLocale();
  const { earlierHolidays, extendedTargets } = context;

  const offers: Offer[] = [];
  if (preview.differing > 0)
    offers.push({
      name: 'overwrites',
      label: 'Replace days that differ',
      hint: `This phone has ${countOf(preview.differing, 'day')} logged or planned differently.`,
    });
  if (extendedTargets?.[0])
    offers.push({
      name: 'extendsTarget',
      label: 'Extend your target back',
      hint: `It will apply from ${fullDate(extendedTargets[0].from, locale)}.`,
    });
  if (preview.before.length > 0 && earlierHolidays[0])
    offers.push({
      name: 'extendsHolidays',
      label: 'Extend your holiday list back',
      hint: `Adds ${countOf(earlierHolidays.length, 'holiday')}, starting in ${yearOf(earlierHolidays[0])}.`,
    });
  if (offers.length === 0) return null;

  return (
    <Group>
      {offers.map(({ name, label, hint }) => (
        <SwitchRow
          key={name}
          label={label}
          hint={hint}
          value={choices[name]}
          onChange={(value) => onChange({ ...choices, [name]: value })}
        />
      ))}
    </Group>
  );
}
