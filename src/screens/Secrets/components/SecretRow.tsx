import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/UI/buttons/IconButton';
import { Touchable } from '../../../components/UI/buttons/Touchable';
import { Text } from '../../../components/UI/Text';
import { useSecretActions, type Secret } from '../../../state/secrets';

const MASK = '••••••••';

export function SecretRow({
  secret,
  onEdit,
}: {
  secret: Secret;
  onEdit: () => void;
}): ReactElement {
  const { reveal, copy } = useSecretActions();
  const [value, setValue] = useState<string | null>(null);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${secret.label}, ${value ?? 'hidden'}`}
        accessibilityHint="Shows or hides the value"
        onPress={() => (value === null ? reveal(secret, setValue) : setValue(null))}
        style={styles.words}
      >
        <Text variant="row" strong>
          {secret.label}
        </Text>
        <Text variant="row" tone={value === null ? 'muted' : 'text'}>
          {value ?? MASK}
        </Text>
      </Touchable>
      <IconButton icon="copy-outline" label={`Copy ${secret.label}`} onPress={() => copy(secret)} />
      <IconButton icon="create-outline" label={`Edit ${secret.label}`} onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4 },
  words: { flex: 1, paddingVertical: 10 },
});
