import type { ReactElement } from 'react';

import { Card } from '../../components/UI/layout/Card';
import { Screen } from '../../components/UI/layout/Screen';
import { Text } from '../../components/UI/Text';

const STATEMENT = [
  {
    title: 'All data is local',
    text: 'Lanyard keeps your records on this phone. It has no account, no server and no analytics, and sends nothing personal to anyone.',
  },
  {
    title: 'Location is optional',
    text: 'Your own position is never stored: only your office’s pin, and when Auto mode saw you arrive and leave. While the office map is open, Apple or Google sends its tiles and so sees the area that you look at.',
  },
  {
    title: 'Secrets',
    text: 'Their values are in the phone’s secure store, behind your PIN. An export leaves them out unless you ask for them.',
  },
  {
    title: 'Your phone’s own backup',
    text: 'An iPhone’s iCloud or computer backup includes your records. On Android they are kept out of Google’s cloud backup, and can move in a phone-to-phone transfer from Android 12 on.',
  },
  {
    title: 'Bundled data',
    text: 'Holiday lists come from the holidays package, © Vacanza Team and contributors (MIT License). Places come from GeoNames (CC BY 4.0). Headings are set in Fredoka (SIL Open Font License).',
  },
];

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      {STATEMENT.map(({ title, text }) => (
        <Card key={title} title={title}>
          <Text tone="muted">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
