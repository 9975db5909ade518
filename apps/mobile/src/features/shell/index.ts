export { AppProviders } from './app-providers';
export { AppStack } from './app-stack';
export { BackgroundEffects } from './background-effects';
export { NotFoundScreen } from './not-found-screen';
export { RouteErrorBoundary } from './route-error-boundary';
export { useTabOptions } from './use-tab-options';
