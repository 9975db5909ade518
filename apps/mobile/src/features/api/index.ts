export { ApiErrorState } from './api-error-state';
export { ApiProvider } from './api-provider';
export { useDescribeError } from './use-describe-error';
export { useRunRequest } from './use-run-request';
export { useShowError } from './use-show-error';
export { PageFooter } from './page-footer';
export { usePagedList } from './use-paged-list';
