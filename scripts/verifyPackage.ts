import { resolve } from 'node:path';

import { nodeArchiver } from '../dev/node/nodeArchiver';
import { createNodeFileStorage } from '../dev/node/nodeFileStorage';
import { withScratchDirectory } from '../dev/node/withScratchDirectory';
import { toFailure } from '../src/domain/errors/AppError';
import { formatCount } from '../src/domain/format';
import type { PackageVerification, PhotoSetCheck } from '../src/services/packages/types';
import { verifyPackage } from '../src/services/packages/verifyPackage';

const USAGE = 'Usage: npm run verify:package -- <zip>';

function verifyZip(zipPath: string): Promise<PackageVerification> {
  return withScratchDirectory('verify', async (workDirectory) => {
    const io = { files: createNodeFileStorage(workDirectory), archiver: nodeArchiver };
    return (await verifyPackage(io, zipPath, workDirectory)).verification;
  });
}

/** Names come from the package, so control characters must not reach the terminal. */
function printLine(line: string): void {
  console.log(line.replace(/\p{Cc}/gu, '\uFFFD'));
}

function describePhotoSetCheck({ label, photoCount, timestamp }: PhotoSetCheck): string {
  const prefix = `${label}: ${formatCount(photoCount, 'photo')}`;
  switch (timestamp.status) {
    case 'verified':
      return `${prefix}, timestamped ${timestamp.genTime}, signed by "${timestamp.signerName}"`;
    case 'unfinished':
      return `${prefix}, unfinished`;
    default:
      return `${prefix}, timestamp ${timestamp.status}`;
  }
}

function printVerification({ fileCount, photoSets, failures }: PackageVerification): void {
  photoSets.map(describePhotoSetCheck).forEach(printLine);
  if (photoSets.some(({ timestamp }) => timestamp.status === 'verified')) {
    printLine('Signers are named as their certificates state. To check trust, see VERIFY.txt.');
  }
  for (const { path, reasons } of failures) {
    printLine(`FAILED ${path}: ${reasons.join(' ')}`);
  }
  printLine(
    failures.length === 0
      ? `Passed: ${formatCount(fileCount, 'file')} checked`
      : `Failed: ${formatCount(failures.length, 'file')}`,
  );
}

async function runCommand([zipPath, ...extraArguments]: string[]): Promise<number> {
  if (zipPath === undefined || extraArguments.length > 0) {
    console.error(USAGE);
    return 2;
  }
  try {
    // npm runs scripts in the project root, and sets INIT_CWD to where it was called.
    const verification = await verifyZip(resolve(process.env.INIT_CWD ?? '.', zipPath));
    printVerification(verification);
    return verification.failures.length === 0 ? 0 : 1;
  } catch (error) {
    const { userMessage, technicalMessage } = toFailure(error);
    printLine(`Not checked: ${userMessage} (${technicalMessage})`);
    return 1;
  }
}

void runCommand(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
