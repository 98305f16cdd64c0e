export { ErrorBoundary } from './ErrorBoundary';
export { FloatingTabBar, IsInsideTabsContext, useBottomClearance } from './FloatingTabBar';
export { HeaderTitle } from './HeaderTitle';
export { Screen, ScrollScreen } from './Screen';
export { ScreenFooter } from './ScreenFooter';
export { PageHeader, ScreenHeader } from './ScreenHeader';
