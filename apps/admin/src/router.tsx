import { createBrowserRouter, type RouteObject } from 'react-router';
import { AuditPage } from './features/audit/audit-page';
import { BlockedWordsPage } from './features/moderation/blocked-words-page';
import { QueuePage } from './features/moderation/queue-page';
import { SuspensionsPage } from './features/moderation/suspensions-page';
import { DeliveryPage } from './features/orders/delivery-page';
import { OrderPage } from './features/orders/order-page';
import { OrdersPage } from './features/orders/orders-page';
import { PackingSlipPage } from './features/orders/packing-slip-page';
import { OverviewPage } from './features/overview/overview-page';
import { ImportPage } from './features/products/import-page';
import { NewProductPage } from './features/products/new-product-page';
import { ProductPage } from './features/products/product-page';
import { ProductsPage } from './features/products/products-page';
import { InstalledDataPage } from './features/installed-data/installed-data-page';
import { SessionGate } from './features/session/session-gate';
import { CrashPage } from './features/shell/crash-page';
import { NotFoundPage } from './features/shell/not-found-page';
import { Shell } from './features/shell/shell';
import { PageLoader } from './ui/page-loader';

/** The publishing pages load on first use, because they carry the bundled content. */
const loadPublishing = () => import('./features/publishing');

const publishingRoutes = (['hadith', 'dua', 'course'] as const).flatMap((kind): RouteObject[] => [
  {
    path: `content/${kind}`,
    lazy: async () => {
      const { ContentListPage } = await loadPublishing();
      return { element: <ContentListPage key={kind} kind={kind} /> };
    },
  },
  {
    path: `content/${kind}/:id`,
    lazy: async () => {
      const { ContentPage } = await loadPublishing();
      return { element: <ContentPage kind={kind} /> };
    },
  },
]);

const pageRoutes: RouteObject[] = [
  { index: true, Component: OverviewPage },
  { path: 'orders', Component: OrdersPage },
  { path: 'orders/:id', Component: OrderPage },
  { path: 'products', Component: ProductsPage },
  { path: 'products/new', Component: NewProductPage },
  { path: 'products/import', Component: ImportPage },
  { path: 'products/:id', Component: ProductPage },
  { path: 'delivery', Component: DeliveryPage },
  { path: 'reports', Component: QueuePage },
  { path: 'suspensions', Component: SuspensionsPage },
  { path: 'blocked-words', Component: BlockedWordsPage },
  ...publishingRoutes,
  { path: 'content/clip', lazy: async () => ({ Component: (await loadPublishing()).ClipsPage }) },
  { path: 'installed-data', Component: InstalledDataPage },
  { path: 'audit-log', Component: AuditPage },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      ErrorBoundary: CrashPage,
      HydrateFallback: PageLoader,
      children: [
        { Component: Shell, children: pageRoutes },
        { path: 'orders/:id/packing-slip', Component: PackingSlipPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
