import type { ReactElement } from 'react';

import { ErrorBoundary } from '../components/layout/ErrorBoundary';

interface LayoutProps {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactElement;
}

/** Screens draw their own header, and each has its own way back if it throws. */
export const STACK_OPTIONS = {
  screenOptions: { headerShown: false },
  screenLayout: ({ navigation, children }: LayoutProps) => (
    <ErrorBoundary onLeave={() => navigation.canGoBack() && navigation.goBack()}>{children}</ErrorBoundary>
  ),
};
