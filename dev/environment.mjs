import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');

if (existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://localhost:5432/stillnote_dev';
