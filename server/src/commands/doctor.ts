import { convertErrorToFinding, type Finding } from '../doctor/finding';
import {
  checkAccess,
  checkInboundMail,
  checkOutgoingMail,
  checkPorts,
} from '../doctor/network';
import { checkDatabase, checkFiles } from '../doctor/storage';
import type { Settings } from '../settings';
import { SetupError } from '../setupError';

const checks = {
  Settings: checkAccess,
  Ports: checkPorts,
  Files: checkFiles,
  Database: checkDatabase,
  'Outgoing mail': checkOutgoingMail,
  'Inbound mail': checkInboundMail,
};

export async function runDoctor(settings: Settings): Promise<void> {
  let problemCount = 0;
  for (const [subject, check] of Object.entries(checks)) {
    const printFinding = ({ level, text }: Finding): void => {
      problemCount += level === 'problem' ? 1 : 0;
      console.log(`${level.padEnd(9)}${subject.padEnd(15)}${text}`);
    };
    try {
      for await (const finding of check(settings)) {
        printFinding(finding);
      }
    } catch (error) {
      printFinding(convertErrorToFinding(error));
    }
  }
  if (problemCount > 0) {
    throw new SetupError(`\nProblems to fix: ${problemCount}.`);
  }
  console.log('\nNo problems found.');
}
