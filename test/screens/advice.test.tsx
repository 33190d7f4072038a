import { fireEvent, screen } from 'expo-router/testing-library';

import { buildCustomMaterial } from '../../dev/builders';
import { BALANCED_MIX } from '../../dev/sampleData';
import { advanceTime, press } from '../renderApp';
import { getLineLabels, getSummary, renderMix } from '../steps';

it('asks for 1.0 L of water for 500 g of dry cardboard', async () => {
  await renderMix(['b-cardboard', 500]);
  expect(screen.getByText('Add 1.0 L of water')).toBeOnTheScreen();
});

it('asks for the same water when sand is added', async () => {
  await renderMix(['b-cardboard', 500], ['m-sand', 2, 'kg']);
  expect(screen.getByText('Add 1.0 L of water')).toBeOnTheScreen();
});

it('alerts that worm-safe watermelon is too wet', async () => {
  await renderMix(['f-watermelon', 1, 'kg']);
  expect(getSummary().status).toBe('Worm-safe');
  expect(screen.getByLabelText(/^Alert: Too wet/)).toBeOnTheScreen();
});

it('alerts about ammonia after Hint balances chicken manure', async () => {
  await renderMix(['a-poultry-litter', 1, 'kg']);
  await press('Hint: add browns');
  await press(/^Add .* of Shredded cardboard, dry/);
  expect(getSummary().status).toBe('Worm-safe');
  expect(screen.getByLabelText(/^Alert: Gives off ammonia/)).toBeOnTheScreen();
  expect(screen.getByText(/“Chicken manure with bedding” can give off ammonia/)).toBeOnTheScreen();
});

it('says that apples with scraps are food, not bedding', async () => {
  await renderMix(['f-apples', 1, 'kg'], ['f-kitchen-scraps', 500]);
  expect(getSummary().ratio).toBe('41.6');
  expect(
    screen.getByText('This is food, not bedding. Feed small amounts under damp bedding.'),
  ).toBeOnTheScreen();
});

it('displays no advice for a balanced mix', async () => {
  await renderMix(...BALANCED_MIX);
  expect(screen.queryByText('Before it goes in the bin')).toBeNull();
  expect(screen.queryByLabelText('Show alerts')).toBeNull();
});

it('marks a material without moisture as counted as dry', async () => {
  await renderMix([buildCustomMaterial(), 100]);
  expect(getLineLabels()[0]).toContain('counted as dry');
  expect(getSummary().moisture).toBe('—');
});

it('asks for bedding or food when every line is inert', async () => {
  await renderMix(['m-sand', 1, 'kg']);
  expect(getSummary()).toMatchObject({ ratio: '—', status: 'Needs bedding or food' });
});

it('explains a ratio that displays as the band limit but is outside it', async () => {
  await renderMix([buildCustomMaterial(), 1, 'kg'], ['b-coir', 1]);
  expect(getSummary()).toMatchObject({ ratio: '50.0', status: 'Too brown' });
  expect(screen.getByText('Just outside the worm-safe band')).toBeOnTheScreen();
});

it('pins the ratio and status once the summary card scrolls away', async () => {
  await renderMix(...BALANCED_MIX);
  fireEvent.scroll(screen.getByTestId('mix-page'), {
    nativeEvent: {
      contentOffset: { y: 300 },
      contentSize: { height: 1200, width: 390 },
      layoutMeasurement: { height: 700, width: 390 },
    },
  });
  await advanceTime();
  expect(screen.getByLabelText('Pinned ratio 42.0, Worm-safe')).toBeOnTheScreen();
});
