import { Flex, Paper, Text, ThemeIcon } from '@mantine/core';
import type { Icon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { formatNumber } from '../../ui/format';
import type { Tone } from '../../ui/theme';
import classes from './stat-card.module.css';

interface StatCardProps {
  label: string;
  /** Undefined while it is unknown. */
  count: number | undefined;
  icon: Icon;
  tone: Tone;
  path: string;
}

export function StatCard({ label, count, icon: CardIcon, tone, path }: StatCardProps): ReactNode {
  return (
    <Paper
      component={Link}
      to={path}
      withBorder
      p={{ base: 'md', xs: 'lg' }}
      className={`${classes.card} mantine-focus-auto`}
    >
      <Flex
        gap={{ base: 'xs', xs: 'md' }}
        direction={{ base: 'column', xs: 'row' }}
        align={{ xs: 'center' }}
      >
        <ThemeIcon variant="light" color={tone} size={48} radius={14}>
          <CardIcon size={26} weight="duotone" />
        </ThemeIcon>
        <div>
          <Text fz={28} fw={600} lh={1.15}>
            {count === undefined ? '–' : formatNumber(count)}
          </Text>
          <Text size="sm" c="dimmed">
            {label}
          </Text>
        </div>
      </Flex>
    </Paper>
  );
}
