import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { AppProviders } from '@/AppProviders';
import type { Services } from '@/services/types';
import { FONT_ASSETS } from '@/theme/fonts';

const routeContext = require.context('../app');

void SplashScreen.preventAutoHideAsync();

/** ExpoRoot mounts its wrapper together with the first screen. */
function SplashScreenHider({ children }: PropsWithChildren): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return children;
}

/** The native splash screen stays until the first content renders, which waits for the fonts. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} wrapper={SplashScreenHider} />
    </AppProviders>
  );
}
