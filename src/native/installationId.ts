import { exists, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { nanoid } from 'nanoid';
import pLimit from 'p-limit';

import { createDirectoryExcludedFromBackup, INSTALLATION_DIRECTORY } from './directories';
import { fileStorage } from './fileStorage';

const ID_PATH = `${INSTALLATION_DIRECTORY}/id`;
const PARTIAL_ID_PATH = `${ID_PATH}.partial`;

/** Concurrent first calls must not create two ids. */
const serialize = pLimit(1);

async function createIdFile(): Promise<void> {
  await createDirectoryExcludedFromBackup(INSTALLATION_DIRECTORY);
  await writeFile(PARTIAL_ID_PATH, nanoid());
  await fileStorage.moveFile(PARTIAL_ID_PATH, ID_PATH);
}

/** A read error rejects and never replaces the id, since a new id would forfeit the credits. */
export function getInstallationId(): Promise<string> {
  return serialize(async () => {
    if (!(await exists(ID_PATH))) {
      await createIdFile();
    }
    return readFile(ID_PATH);
  });
}
