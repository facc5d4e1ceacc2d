import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Suspense, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { StartupErrorScreen } from '@/components/app/StartupErrorScreen';
import { ThemeProvider } from '@/components/app/ThemeProvider';
import { FONT_SOURCES } from '@/constants/fonts';
import { ServicesContext } from '@/hooks/app/useServices';
import type { Services } from '@/services/services';

import { initializeApp } from './initializeApp';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

interface AppRootProps {
  createServices: () => Promise<Services>;
  /** Rendered above the routes, with access to the services. */
  children?: ReactNode;
}

async function startApp(createServices: AppRootProps['createServices']): Promise<Services> {
  const [services] = await Promise.all([
    createServices(),
    loadFonts({ ...FONT_SOURCES, ...Ionicons.font }),
  ]);
  return initializeApp(services);
}

function StartedApp({
  startup,
  children,
}: {
  startup: Promise<Services>;
  children: ReactNode;
}): ReactElement {
  const services = use(startup);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </ServicesContext>
  );
}

export function AppRoot({ createServices, children }: AppRootProps): ReactElement {
  const [startup, setStartup] = useState(() => startApp(createServices));
  return (
    <ThemeProvider>
      <ErrorBoundary
        FallbackComponent={StartupErrorScreen}
        onReset={() => setStartup(startApp(createServices))}
      >
        <Suspense>
          <StartedApp startup={startup}>{children}</StartedApp>
        </Suspense>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
