const { execFileSync, fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Starts the stand-in API for all screen tests. It stops by itself when Jest exits. */
module.exports = async () => {
  const cwd = path.join(__dirname, '..');
  execFileSync(process.execPath, ['scripts/buildServer.mjs'], { cwd });
  const child = fork('dev/standIn/childProcess.ts', {
    cwd,
    execArgv: ['--import', 'tsx'],
  });
  const [addresses] = await once(child, 'message');
  process.env.STAND_IN = JSON.stringify(addresses);
  child.unref();
  child.channel.unref();
};
