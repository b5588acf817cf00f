import { execSync } from 'node:child_process';

const runNpmScript = (command) => execSync(`npm run ${command}`, { stdio: 'inherit' });

// A development build loads its content from the dev server. Any other fails unless every source downloads.
if (process.env.EAS_BUILD_PROFILE !== 'development') runNpmScript('content:download -- --strict');
runNpmScript('content:build -- production');
