// npm run test:live: the real services, through the production adapters.
import { checkServices } from './checks';

void checkServices().then((services) => {
  for (const [name, faults] of Object.entries(services)) {
    console.log(`${faults.length > 0 ? 'FAILED' : 'ok    '} ${name}`);
    faults.forEach((fault) => console.log(`         ${fault}`));
    if (faults.length > 0) process.exitCode = 1;
  }
});
