import { readEntitlement } from '../../database/entitlementQueries';
import type { Entitlement } from '../../domain/types';
import type { ServiceContext } from '../context';

export async function getEntitlement({ platform, database }: ServiceContext): Promise<Entitlement> {
  const installationId = await platform.getInstallationId();
  return database.read((tx) => readEntitlement(tx, installationId));
}
