import { join } from 'node:path';
import { exportBundles, PROJECT_DIRECTORY } from '../../../scripts/lib/expo-export';

export type Workspace = 'mobile' | 'dev';

export const API_PATH = '/api';
export const EXPORT_TIMEOUT_MS = 600_000;

export function getExportDirectory(workspace: Workspace) {
  return join(PROJECT_DIRECTORY, 'dist', `e2e-${workspace}`);
}

export function exportWebApp(workspace: Workspace) {
  if (process.env.E2E_REUSE_EXPORT) return;
  exportBundles({
    workspace,
    platforms: ['web'],
    outputDirectory: getExportDirectory(workspace),
    environment: { EXPO_PUBLIC_API_URL: API_PATH },
  });
}
