import { DEMO_ACCOUNT } from './demoAccount';
import { seedDemoAccount } from './seedDemoAccount';

/** Runs once the emulators and the preview server accept connections. */
async function prepareDemo(): Promise<void> {
  await seedDemoAccount();
  console.log(`
Navreme is ready at http://localhost:8081 (the first load compiles the app)
Demo login: ${DEMO_ACCOUNT.email} / ${DEMO_ACCOUNT.password}
Ctrl-C stops everything and keeps the data.
`);
}

prepareDemo();
