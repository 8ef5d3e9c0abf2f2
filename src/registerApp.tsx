import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import './installRandomUuid';
import type { Services } from './services/services';
import { AppProviders } from './shell/AppProviders';

const routes = require.context('./app', true, /\.tsx$/);

/** Starts the app on the services of an entry point. `Wrapper` goes inside the providers. */
export function registerApp(
  createServices: () => Services,
  Wrapper: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  const services = createServices();

  function App() {
    return (
      <AppProviders services={services}>
        <Wrapper>
          <ExpoRoot context={routes} />
        </Wrapper>
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
