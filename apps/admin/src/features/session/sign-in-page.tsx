import { Paper, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Brand } from '../../ui/brand';
import { SignInForm } from './sign-in-form';
import classes from './sign-in.module.css';

export function SignInPage(): ReactNode {
  return (
    <main className={classes.page}>
      <Paper w="100%" maw={420} p="xl" shadow="xl">
        <Brand />
        <Title order={1} mt="xl" mb={4}>
          Sign in
        </Title>
        <SignInForm />
      </Paper>
    </main>
  );
}
