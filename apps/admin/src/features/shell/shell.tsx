import { AppShell, Box, Burger, Button, Divider, Group, Progress } from '@mantine/core';
import { useDidUpdate, useDisclosure } from '@mantine/hooks';
import { type ReactNode, useRef } from 'react';
import { Outlet, useLocation, useNavigation } from 'react-router';
import { Brand } from '../../ui/brand';
import { AccountMenu } from './account-menu';
import { Navigation } from './navigation';
import classes from './shell.module.css';
import { StaleDataAlert } from './stale-data-alert';

export function Shell(): ReactNode {
  const [isMenuOpen, menu] = useDisclosure();
  const mainRef = useRef<HTMLElement>(null);
  const { pathname } = useLocation();
  const isLoadingPage = useNavigation().state === 'loading';

  // The keyboard continues in the new page, not in the navigation.
  useDidUpdate(() => {
    menu.close();
    mainRef.current?.focus({ preventScroll: true });
  }, [pathname]);

  return (
    <AppShell
      header={{ height: { base: 60, sm: 0 } }}
      navbar={{ width: 244, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      // A text area measures its height when the window resizes, so the page must have its final width.
      transitionDuration={0}
      padding={{ base: 'md', md: 'xl' }}
    >
      <Button className={classes.skipLink} onClick={() => mainRef.current?.focus()}>
        Skip to the page
      </Button>
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" px="md">
          <Burger
            opened={isMenuOpen}
            onClick={menu.toggle}
            size="sm"
            aria-label="Menu"
            aria-expanded={isMenuOpen}
          />
          <Brand />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar aria-label="Console">
        <Box p="lg" pb="xs" visibleFrom="sm">
          <Brand />
        </Box>
        <AppShell.Section grow p="sm" style={{ overflowY: 'auto' }}>
          <Navigation onNavigate={menu.close} />
        </AppShell.Section>
        <Divider />
        <AccountMenu />
      </AppShell.Navbar>
      <AppShell.Main ref={mainRef} tabIndex={-1} style={{ outline: 'none' }}>
        {isLoadingPage && (
          <Progress
            aria-label="Loading"
            value={100}
            animated
            size="xs"
            pos="fixed"
            top={0}
            left={0}
            right={0}
          />
        )}
        <StaleDataAlert />
        <Outlet />
      </AppShell.Main>
    </AppShell>
  );
}
