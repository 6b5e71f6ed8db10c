import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { openApp } from '../helpers/app';
import { keepDoorCode } from '../helpers/secrets';
import { dragSheet, labelled, openTool, tap, text, type } from '../helpers/user';

async function openNewReminder() {
  await openApp();
  await openTool('Reminders');
  await tap(/^New/);
}

describe('a field whose error appears', () => {
  async function saveWithNoTitle() {
    await openNewReminder();
    await tap('Save reminder');
    await fireEvent(labelled('Title').parent.parent, 'layout');
  }

  test('is scrolled to', async () => {
    const scrollTo = jest.spyOn(KeyboardAwareScrollView.prototype, 'scrollTo');
    jest
      .spyOn(TextInput.prototype, 'measureLayout')
      .mockImplementationOnce((_content, report) => report(0, 900, 300, 46));

    await saveWithNoTitle();

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 740 });
  });

  test('is brought above the keyboard, if it has the focus', async () => {
    const reveal = jest.spyOn(KeyboardAwareScrollView.prototype, 'assureFocusedInputVisible');
    jest.spyOn(TextInput.prototype, 'isFocused').mockReturnValueOnce(true);

    await saveWithNoTitle();

    expect(reveal).toHaveBeenCalled();
  });
});

describe('dragging a sheet by its handle', () => {
  test.each([
    ['far down closes it', 120, 0, false],
    ['with a flick closes it', 30, 900, false],
    ['a little leaves it open', 30, 0, true],
    ['up leaves it open', -120, -900, true],
  ])('%s', async (_outcome, distance, speed, isOpen) => {
    await openApp();
    await tap(/^Friday 18 September/);

    await dragSheet(distance, speed);

    expect(text('Plan office day') !== null).toBe(isOpen);
  });

  test('doesn’t drop what was typed in it', async () => {
    await openApp();
    await tap(/^Monday 14 September/);
    await type('Note', 'Desk 4');

    await dragSheet(120);

    expect(labelled('Note')).toHaveDisplayValue('Desk 4');
  });
});

if (Platform.OS === 'ios') {
  test('the back swipe is off only while a form has changes', async () => {
    const canSwipeBack = () =>
      screen.container.queryAll((node) => node.type === 'RNSScreen').at(-1).props.gestureEnabled !==
      false;
    await openApp();
    await keepDoorCode();
    await tap('Add a secret');
    expect(canSwipeBack()).toBe(true);

    await type('Label', 'Locker');
    await type('Value', '4821');
    expect(canSwipeBack()).toBe(false);

    await tap('Save secret');
    expect(canSwipeBack()).toBe(true);
  });
} else {
  const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  test('the Back button takes the same steps as the header’s arrow', async () => {
    await openApp();
    await keepDoorCode();
    await tap('Add a secret');

    await pressBack();
    expect(text('Add a secret')).toBeOnTheScreen();

    await pressBack();
    expect(text('Salary Reminder')).toBeOnTheScreen();
  });

  test('the Back button ends a selection, and stays in the Calendar', async () => {
    await openApp();
    await tap('Calendar', 'Select');

    await pressBack();

    expect(text('Month so far')).toBeOnTheScreen();
  });
}
