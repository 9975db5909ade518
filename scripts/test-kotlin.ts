import { execFileSync } from 'node:child_process';
import { compileKotlin, listTestClasses } from './kotlin';

execFileSync('java', [...compileKotlin(), 'org.junit.runner.JUnitCore', ...listTestClasses()], {
  stdio: 'inherit',
});
