import type { ReactElement } from 'react';

import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { useHomeState } from '../store/home';

interface LayoutProps {
  navigation: { canGoBack(): boolean; goBack(): void };
  route: { name: string };
  children: ReactElement;
}

/** Each screen has its own way back if it throws, and forgets its text and filters when all data is replaced. */
function ScreenLayout({ navigation, route, children }: LayoutProps) {
  // The tabs themselves stay, so that the user is still where they were.
  const generation = useHomeState((state) => (route.name === 'Tabs' ? 0 : state.generation));
  return (
    <ErrorBoundary key={generation} onLeave={() => navigation.canGoBack() && navigation.goBack()}>
      {children}
    </ErrorBoundary>
  );
}

/** Screens draw their own header. */
export const STACK_OPTIONS = {
  screenOptions: { headerShown: false },
  screenLayout: (props: LayoutProps) => <ScreenLayout {...props} />,
};

/** As a `navigationKey`, it closes the forms and the screens of single records when all data is replaced. */
export const useHomeKey = () => useHomeState(({ generation }) => String(generation));
