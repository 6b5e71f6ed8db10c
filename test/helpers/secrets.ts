import { openTool, tap, type } from './user';

export async function choosePin(pin = '1234') {
  await type('New PIN', pin);
  await type('Repeat the PIN', pin);
  await tap('Save PIN');
}

export async function enterPin(pin = '1234', times = 1) {
  for (let count = 0; count < times; count += 1) {
    await type('PIN', pin);
    await tap('Unlock');
  }
}

export async function addSecret(label: string, value: string) {
  await tap('Add a secret');
  await type('Label', label);
  await type('Value', value);
  await tap('Save secret');
}

export const DOOR_CODE = 'open-sesame-4821';

/** Sets PIN 1234, stores one secret, and stays on the unlocked screen. */
export async function keepDoorCode() {
  await openTool('Secrets');
  await choosePin();
  await addSecret('Door', DOOR_CODE);
}

export async function reopenSecrets() {
  await tap('Back');
  await openTool('Secrets');
}
