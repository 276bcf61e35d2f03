import { readSettings, writeSettings } from '../../database/settingsQueries';
import type { Settings } from '../../domain/types';
import type { ServiceContext } from '../context';

/** Returns all settings after the change. */
export function updateSettings(
  context: ServiceContext,
  changes: Partial<Settings>,
): Promise<Settings> {
  return context.database.transaction(async (tx) => {
    await writeSettings(tx, { ...(await readSettings(tx)), ...changes });
    return readSettings(tx);
  });
}
