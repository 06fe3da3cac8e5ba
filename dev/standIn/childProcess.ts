// Jest cannot load the server, so the app's tests run it here.
import { startStandIn } from './standIn';

const standIn = await startStandIn();
process.send?.({ url: standIn.url, inboundPort: standIn.inboundPort });
process.on('disconnect', () => standIn.stop().finally(() => process.exit()));
