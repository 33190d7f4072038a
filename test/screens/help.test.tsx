import { fireEvent, screen, within } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { ADVICE_GUIDE_LINKS, STATUS_GUIDE_LINKS } from '@/features/help/guideLinks';
import { GUIDES } from '@/features/help/guides';
import { CAUTION_RULES } from '@/lib/cautions';
import { Formatter } from '@/lib/formatter';
import { TARGET_RATIO_RANGE } from '@/lib/limits';
import { NEVER_FEED_TOPICS } from '@/lib/neverFeed';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/schemas';

import { buildDraft } from '../../dev/builders';
import { TOO_GREEN_MIX } from '../../dev/sampleData';
import { createFakeServices, GERMAN_LOCALE, US_LOCALE } from '../fakes';
import { press, renderApp } from '../renderApp';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

async function renderGuide(path: string, settings: Partial<Settings> = {}, locale = US_LOCALE) {
  const services = createFakeServices({ settings: { ...DEFAULT_SETTINGS, ...settings } }, locale);
  await renderApp(services, `/guide/${path}`);
}

function getSection(sectionId: string) {
  return screen.getByTestId(`guide-section-${sectionId}`);
}

function fireSectionLayout(sectionId: string, y: number) {
  fireEvent(getSection(sectionId), 'layout', { nativeEvent: { layout: { y } } });
}

beforeEach(() => scrollTo.mockClear());

describe('links into the guides', () => {
  it.each(Object.entries({ ...STATUS_GUIDE_LINKS, ...ADVICE_GUIDE_LINKS }))(
    'has the guide and section that %s links to',
    (_topic, { id, section }) => {
      const sectionIds = GUIDES.find((guide) => guide.id === id)
        ?.createSections({ options: DEFAULT_SETTINGS, formatter: new Formatter('.', 'g') })
        .map((guideSection) => guideSection.id);

      expect(sectionIds).toContain(section ?? sectionIds?.[0]);
    },
  );

  it('opens Browns from the status chip of a too-green mix', async () => {
    await renderApp(createFakeServices({ draft: buildDraft(...TOO_GREEN_MIX) }));

    await press('Status: Too green');

    expect(screen.getByRole('heading', { name: 'Browns' })).toBeOnTheScreen();
  });

  it('scrolls to the section that explains a caution', async () => {
    await renderApp(createFakeServices({ draft: buildDraft(['a-poultry-litter', 1, 'kg']) }));

    await press(/^Gives off ammonia\. /);
    fireSectionLayout('smells', 500);
    fireSectionLayout('ammonia', 900);

    expect(scrollTo.mock.calls).toEqual([[{ y: 900, animated: false }]]);
  });

  it('opens an issue from the quick fixes', async () => {
    await renderApp(createFakeServices(), '/help');

    await press('Quick fixes: Wet bedding');

    expect(screen).toHavePathnameWithParams('/guide/issues?section=wet-bedding');
  });

  it('shows the not-found screen for an unknown guide id', async () => {
    await renderGuide('unknown');

    expect(screen.getByText('Nothing lives here')).toBeOnTheScreen();
  });
});

describe('navigation within a guide', () => {
  it('keeps the scroll offset when the linked section is laid out again', async () => {
    await renderGuide('issues?section=heating');

    fireSectionLayout('heating', 1500);
    fireSectionLayout('heating', 1600);

    expect(scrollTo).toHaveBeenCalledTimes(1);
  });

  it('scrolls to a section from its chip', async () => {
    await renderGuide('issues');
    fireSectionLayout('never-feed', 4000);

    await press('Jump to: Never in a bin');

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 4000 }));
  });

  it('returns to the index from the next guide', async () => {
    await renderApp(createFakeServices(), '/help');
    await press(/^Browns\./);

    await press(/^Next guide: Greens/);
    expect(screen).toHavePathname('/guide/greens');
    await press('Back');

    expect(screen).toHavePathname('/help');
  });

  it('links the last guide to the first', async () => {
    await renderGuide('issues');

    await press(/^Back to the start: Overview/);

    expect(screen).toHavePathname('/guide/overview');
  });

  it('opens the sheet of a listed material', async () => {
    await renderGuide('browns');

    await press(/^Shredded cardboard, dry, Brown, C:N 563/);

    expect(screen).toHavePathnameWithParams('/sheets/material?id=b-cardboard');
  });
});

describe('figures', () => {
  it('balances the worked example at the default target', async () => {
    await renderGuide('cn-basics');

    expect(screen.getByText('247.6 g · Shredded cardboard, dry')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Together: Dry matter 425.8 g, Carbon 188.9 g, Nitrogen 4.5 g'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Example ratio 42.0, Worm-safe')).toBeOnTheScreen();
  });

  it('follows the target ratio', async () => {
    await renderGuide('cn-basics', { targetRatio: 30 });

    expect(screen.getByText('Your target is 30:1, worm-safe from 23 to 38')).toBeOnTheScreen();
    expect(screen.getByLabelText('Example ratio 30.0, Worm-safe')).toBeOnTheScreen();
    expect(screen.getByText(/^42:1 is this app’s cautious default/)).toBeOnTheScreen();
  });

  it.each([TARGET_RATIO_RANGE.min, TARGET_RATIO_RANGE.max])(
    'renders every guide at target %i',
    async (targetRatio) => {
      await renderGuide('overview', { targetRatio, defaultUnit: 'oz' });

      for (const { title } of GUIDES.slice(1)) {
        await press(/^Next guide: /);
        expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
      }
    },
  );

  it('follows the decimal mark of the locale', async () => {
    await renderGuide('adjusting', {}, GERMAN_LOCALE);

    expect(screen.getByText('+ 247,6 g of dry cardboard')).toBeOnTheScreen();
  });

  it('follows the default unit', async () => {
    await renderGuide('adjusting', { defaultUnit: 'lb' });

    expect(
      screen.getByLabelText('Double: Scraps 2 lb, Cardboard 7.9 oz, Ratio 42.0'),
    ).toBeOnTheScreen();
  });

  it('says that the calculator differs when the water setting is off', async () => {
    await renderGuide('adjusting', { isMoistureDensityEnabled: false });

    expect(screen.getByText('+ 247.6 g of dry cardboard')).toBeOnTheScreen();
    expect(screen.getByText('Your calculator will differ')).toBeOnTheScreen();
  });
});

describe('content', () => {
  it.each([
    ['browns', 'Brown', 'Green'],
    ['greens', 'Green', 'Brown'],
  ])('lists in %s only materials tagged %s', async (guideId, expectedTag, otherTag) => {
    await renderGuide(guideId);

    expect(screen.getAllByText(expectedTag).length).toBeGreaterThan(5);
    expect(screen.queryByText(otherTag)).toBeNull();
  });

  it('gives signs, cause and fix for each issue', async () => {
    const sectionIds = [
      'smells',
      'ammonia',
      'escaping',
      'heating',
      'slow-breakdown',
      'wet-bedding',
    ];
    await renderGuide('issues');

    for (const sectionId of sectionIds) {
      expect(within(getSection(sectionId)).getAllByText(/^(Signs|Cause|Fix)$/)).toHaveLength(3);
    }
  });

  it('explains every caution', async () => {
    await renderGuide('issues');

    const section = within(getSection('cautions'));
    for (const { riskAndRemedy } of Object.values(CAUTION_RULES)) {
      expect(section.getByText(riskAndRemedy, { exact: false })).toBeOnTheScreen();
    }
  });

  it('explains everything that never goes in a bin', async () => {
    await renderGuide('issues');

    const section = within(getSection('never-feed'));
    for (const { reason } of NEVER_FEED_TOPICS) {
      expect(section.getByText(reason)).toBeOnTheScreen();
    }
  });
});
