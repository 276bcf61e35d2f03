import { customAlphabet } from 'nanoid';

/** 124 random bits. Ids name files, so they must differ on a case-insensitive file system too. */
const generateId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 24);

export function createId(): string {
  return generateId();
}
