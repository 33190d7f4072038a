// What a browser cannot show: safe areas, Android Back, the keyboard, text size and announcements.
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, Dimensions, ScrollView, StyleSheet } from 'react-native';

import { buildDraft } from '../../dev/builders';
import { SAMPLE_RECIPES, TOO_GREEN_MIX } from '../../dev/sampleData';
import { createFakeServices } from '../fakes';
import { advanceTime, press, renderApp, typeText } from '../renderApp';
import { addAmount, openLine, renderMix, saveRecipe } from '../steps';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const FORM_URLS = [
  '/',
  '/settings',
  '/recipes',
  '/sheets/materials',
  '/sheets/material',
  '/sheets/line?id=line-0',
  '/sheets/scale',
  '/sheets/save-recipe',
  '/sheets/edit-recipe?id=weekly&field=name',
];

function renderRoute(url: string) {
  return renderApp(
    createFakeServices({ draft: buildDraft(...TOO_GREEN_MIX), recipes: SAMPLE_RECIPES }),
    url,
  );
}

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

function getLargestAncestorPadding(element, property: 'paddingTop' | 'paddingBottom') {
  return Math.max(
    ...listAncestors(element).map(({ props }) => StyleSheet.flatten(props.style)?.[property] ?? 0),
  );
}

describe('safe areas', () => {
  async function renderWithInsets(url: string) {
    await renderRoute(url);
    const providers = screen.UNSAFE_root.findAll(({ props }) => props.onInsetsChange !== undefined);
    act(() =>
      providers.forEach(({ props }) => props.onInsetsChange({ nativeEvent: { insets: INSETS } })),
    );
  }

  it.each([
    ['/', 'Calculator'],
    ['/recipes', 'Recipes'],
    ['/settings', 'Settings'],
    ['/recipe/weekly', 'Weekly feed'],
    ['/sheets/material', 'New material'],
  ])('%s starts below the status bar', async (url, title) => {
    await renderWithInsets(url);
    expect(
      getLargestAncestorPadding(screen.getByRole('heading', { name: title }), 'paddingTop'),
    ).toBeGreaterThanOrEqual(INSETS.top);
  });

  it.each([
    ['/', 'Settings'],
    ['/recipe/weekly', 'Load into calculator'],
    ['/sheets/material', 'Save'],
  ])('%s keeps %s above the home indicator', async (url, label) => {
    await renderWithInsets(url);
    expect(
      getLargestAncestorPadding(screen.getByLabelText(label), 'paddingBottom'),
    ).toBeGreaterThanOrEqual(INSETS.bottom);
  });
});

describe('Android Back', () => {
  let handlers: (() => unknown)[];

  beforeEach(() => {
    handlers = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
      handlers.unshift(handler);
      return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
    });
  });

  /** Calls the newest handler first, until one handles the press, as Android does. */
  async function pressBack() {
    act(() => void handlers.some((handler) => handler()));
    await advanceTime();
  }

  it('closes only the top sheet', async () => {
    await renderApp();
    await press('Choose a material');
    await press('New custom material');
    await pressBack();
    expect(screen).toHavePathname('/sheets/materials');
  });

  it('closes a dialog before the sheet below it', async () => {
    await renderMix(...TOO_GREEN_MIX);
    await openLine(0);
    await press('Unit: kg');
    await pressBack();
    expect(screen.queryByText('Measure in')).toBeNull();
    expect(screen).toHavePathname('/sheets/line');
  });

  it('asks before closing a sheet with unsaved edits', async () => {
    await renderRoute('/sheets/material');
    await typeText('Name', 'Hops');
    await pressBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('keyboard', () => {
  it.each(FORM_URLS)('lets the first tap reach a button on %s', async (url) => {
    await renderRoute(url);
    const tapSettings = screen
      .UNSAFE_getAllByType(ScrollView)
      .map(({ props }) => props.keyboardShouldPersistTaps);
    expect(new Set(tapSettings)).toEqual(new Set(['handled']));
  });

  it('gives every number field a decimal pad with a Done key', async () => {
    await renderRoute('/sheets/material');
    for (const label of ['C:N ratio', 'Nitrogen % (dry)', 'Water %', 'Grams per cup']) {
      expect(screen.getByLabelText(label).props).toMatchObject({
        inputMode: 'decimal',
        returnKeyType: 'done',
      });
    }
  });
});

describe('text size', () => {
  const window = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window })));

  it('stacks the editor’s columns at 200 %', async () => {
    Dimensions.set({ window: { ...window, width: 390, fontScale: 2 } });
    await renderRoute('/sheets/material');
    const columnWidths = listAncestors(screen.getByLabelText('C:N ratio')).map(
      ({ props }) => StyleSheet.flatten(props.style)?.flexBasis ?? 0,
    );
    expect(Math.max(...columnWidths)).toBeGreaterThan(390 / 2);
  });
});

describe('announcements', () => {
  it('announces a changed ratio with its status', async () => {
    await renderApp();
    await press('Cardboard');
    await addAmount('100');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Ratio 563.0 to 1. Too brown',
    );
  });

  it('announces the position of a moved line', async () => {
    await renderMix(...TOO_GREEN_MIX);
    await openLine(0);
    await press('Move down');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Line 2 of 3');
  });

  it('announces a toast', async () => {
    await renderMix(...TOO_GREEN_MIX);
    await saveRecipe('Bin A');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved “Bin A”');
  });
});
