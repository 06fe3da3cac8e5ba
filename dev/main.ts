import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import { startMailCatcher } from './mailCatcher';
import { testLogins } from './sample/people';
import { addSampleAgency } from './sample/sampleAgency';
import { startStandIn } from './standIn/standIn';

const mailbox = await startMailCatcher();
const standIn = await startStandIn({
  PORT: '4281',
  INBOUND_SMTP_PORT: '2526',
  SMTP_URL: mailbox.smtpUrl,
});
const { manager } = await addSampleAgency({ ...standIn, mailbox });

process.env.API_URL = standIn.url;
const app = await createServer({
  configFile: fileURLToPath(new URL('../app/vite.config.mts', import.meta.url)),
  server: { host: '127.0.0.1' },
});
await app.listen();

const [founder, ...recruiters] = testLogins.map(({ email }) => email);
console.log(`
App, with live reload  ${app.resolvedUrls?.local[0]}
Sign in as             ${founder} (manager), or ${recruiters.join(', ')}
Codes and other mail   ${mailbox.url}
Stand-in API           ${standIn.url}
Mail into the inbox    ${manager.agency.inboundAddress}, by SMTP on port ${standIn.inboundPort}
`);

await once(process, 'SIGINT');
await Promise.all([app.close(), standIn.stop()]);
await mailbox.stop();
process.exit();
