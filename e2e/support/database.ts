import { userInfo } from 'node:os';
import pg from 'pg';

// For a URL without a user, pg reads only $USER, whereas the server asks the operating system.
pg.defaults.user = userInfo().username;

export async function connectToDatabase(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client;
}
