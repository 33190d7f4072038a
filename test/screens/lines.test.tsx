import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { LineSpec } from '../../dev/builders';
import { advanceTime, press } from '../renderApp';
import { addAmount, chooseMaterial, getLineNames, openLine, renderMix } from '../steps';

const MIX: LineSpec[] = [
  ['f-pumpkin', 100],
  ['f-kale', 200],
  ['b-burlap', 300],
];

async function performPan(gestureTestId: string, movement: object, finalState: State = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, velocityX: 0, ...movement },
      { state: finalState, velocityX: 0, ...movement },
    ]),
  );
  await advanceTime();
}

it('deletes a line that is swiped away', async () => {
  await renderMix(...MIX);
  await performPan('swipe-Kale', { translationX: -200 });
  expect(getLineNames()).toEqual(['Pumpkin', 'Burlap']);
});

it('keeps a line after a short swipe', async () => {
  await renderMix(...MIX);
  await performPan('swipe-Kale', { translationX: -40 });
  expect(getLineNames()).toEqual(['Pumpkin', 'Kale', 'Burlap']);
});

it('restores a deleted line at its index with Undo', async () => {
  await renderMix(...MIX);
  await performPan('swipe-Kale', { translationX: -200 });
  await press('Undo');
  expect(getLineNames()).toEqual(['Pumpkin', 'Kale', 'Burlap']);
});

it('withdraws Undo when the mix changes again', async () => {
  await renderMix(...MIX);
  await performPan('swipe-Kale', { translationX: -200 });
  await chooseMaterial('Mango');
  await addAmount('50');
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

it('moves a dragged line', async () => {
  await renderMix(...MIX);
  await performPan('drag-Pumpkin', { translationY: 125 });
  expect(getLineNames()).toEqual(['Kale', 'Burlap', 'Pumpkin']);
});

it('keeps the order when a drag is cancelled', async () => {
  await renderMix(...MIX);
  await performPan('drag-Pumpkin', { translationY: 125 }, State.CANCELLED);
  expect(getLineNames()).toEqual(['Pumpkin', 'Kale', 'Burlap']);
});

it('plays haptic feedback when a drag starts', async () => {
  const { haptics } = await renderMix(...MIX);
  await performPan('drag-Pumpkin', { translationY: 5 });
  expect(haptics.events).toEqual(['dragStart']);
});

it.each([
  ['Move up', ['Kale', 'Pumpkin', 'Burlap']],
  ['Move down', ['Pumpkin', 'Burlap', 'Kale']],
])('reorders without a gesture through %s', async (label, expectedNames) => {
  await renderMix(...MIX);
  await openLine(1);
  await press(label);
  await press('Close');
  expect(getLineNames()).toEqual(expectedNames);
});

it('deletes without a gesture through the line editor', async () => {
  await renderMix(...MIX);
  await openLine(0);
  await press('Delete');
  expect(getLineNames()).toEqual(['Kale', 'Burlap']);
});

it.each([
  ['delete', ['Pumpkin', 'Burlap']],
  ['moveUp', ['Kale', 'Pumpkin', 'Burlap']],
  ['moveDown', ['Pumpkin', 'Burlap', 'Kale']],
])('performs the screen reader action %s', async (actionName, expectedNames) => {
  await renderMix(...MIX);
  fireEvent(screen.getAllByTestId('mix-line')[1], 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
  expect(getLineNames()).toEqual(expectedNames);
});

it('clears the mix after confirmation', async () => {
  await renderMix(...MIX);
  await press('Clear mix');
  await press('Clear');
  expect(screen.getByText('Add your first material')).toBeOnTheScreen();
});

it('keeps the mix when clearing is cancelled', async () => {
  await renderMix(...MIX);
  await press('Clear mix');
  await press('Cancel');
  expect(getLineNames()).toHaveLength(3);
});

it('offers Undo for a deletion whose write failed', async () => {
  const { storage } = await renderMix(...MIX);
  storage.shouldFailWrite = () => true;
  await performPan('swipe-Kale', { translationX: -200 });
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  await press('Undo');
  expect(getLineNames()).toEqual(['Pumpkin', 'Kale', 'Burlap']);
});
