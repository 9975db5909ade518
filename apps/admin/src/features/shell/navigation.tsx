import { Badge, Stack, Text } from '@mantine/core';
import {
  BookOpenTextIcon,
  ClockCounterClockwiseIcon,
  DatabaseIcon,
  FlagIcon,
  GraduationCapIcon,
  HandsPrayingIcon,
  type Icon,
  PackageIcon,
  ProhibitIcon,
  SquaresFourIcon,
  TagIcon,
  TruckIcon,
  UserMinusIcon,
  WaveformIcon,
} from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { useModerationSummary, useShopOverview } from '../../api/use-summaries';
import { formatNumber } from '../../ui/format';
import classes from './shell.module.css';

const GROUPS: { heading?: string; links: { path: string; label: string; icon: Icon }[] }[] = [
  { links: [{ path: '/', label: 'Overview', icon: SquaresFourIcon }] },
  {
    heading: 'Shop',
    links: [
      { path: '/orders', label: 'Orders', icon: PackageIcon },
      { path: '/products', label: 'Products', icon: TagIcon },
      { path: '/delivery', label: 'Delivery', icon: TruckIcon },
    ],
  },
  {
    heading: 'Moderation',
    links: [
      { path: '/reports', label: 'Reports', icon: FlagIcon },
      { path: '/suspensions', label: 'Suspended users', icon: UserMinusIcon },
      { path: '/blocked-words', label: 'Blocked words', icon: ProhibitIcon },
    ],
  },
  {
    heading: 'Publishing',
    links: [
      { path: '/content/hadith', label: 'Hadith', icon: BookOpenTextIcon },
      { path: '/content/dua', label: 'Duas', icon: HandsPrayingIcon },
      { path: '/content/course', label: 'Courses', icon: GraduationCapIcon },
      { path: '/content/clip', label: 'Guide audio', icon: WaveformIcon },
    ],
  },
  {
    heading: 'Records',
    links: [
      { path: '/installed-data', label: 'Installed data', icon: DatabaseIcon },
      { path: '/audit-log', label: 'Audit log', icon: ClockCounterClockwiseIcon },
    ],
  },
];

export function Navigation({ onNavigate }: { onNavigate(): void }): ReactNode {
  const waitingCountByPath: Record<string, number | undefined> = {
    '/orders': useShopOverview().data?.placedOrderCount,
    '/reports': useModerationSummary().data?.targetCount,
  };

  return GROUPS.map(({ heading = '', links }) => (
    <Stack key={heading} gap={2} mb="md">
      {heading && (
        <Text size="xs" fw={600} c="dimmed" px={12} mb={2}>
          {heading}
        </Text>
      )}
      {links.map(({ path, label, icon: LinkIcon }) => {
        const waitingCount = waitingCountByPath[path] ?? 0;
        return (
          <NavLink
            key={path}
            to={path}
            end={path === '/'}
            className={`${classes.link} mantine-focus-auto`}
            onClick={onNavigate}
          >
            {({ isActive }) => (
              <>
                <LinkIcon size={20} weight={isActive ? 'fill' : 'regular'} />
                {label}
                {waitingCount > 0 && (
                  <Badge component="span" color="accent" ml="auto" h={20} px={8}>
                    {formatNumber(waitingCount)}
                  </Badge>
                )}
              </>
            )}
          </NavLink>
        );
      })}
    </Stack>
  ));
}
