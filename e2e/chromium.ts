import type { LaunchOptions } from '@playwright/test';
import { execSync } from 'node:child_process';

/** The Chromium on PATH, or the one that CHROMIUM_PATH names, kept from calling home. */
export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
