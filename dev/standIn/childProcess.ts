// Jest cannot load the server, so the app's tests run it here.
import { startStandIn } from './standIn';

const standIn = await startStandIn();
standIn.mailbox.faults.set('bounce@example.com', '550 No such user');
process.send?.({ url: standIn.url, inboundPort: standIn.inboundPort });
process.on('disconnect', () => standIn.stop().finally(() => process.exit()));
