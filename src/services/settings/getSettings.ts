import { readSettings } from '../../database/settingsQueries';
import type { Settings } from '../../domain/types';
import type { ServiceContext } from '../context';

export function getSettings(context: ServiceContext): Promise<Settings> {
  return context.database.read(readSettings);
}
