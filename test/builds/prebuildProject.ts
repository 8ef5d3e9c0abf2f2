import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

/** Prebuild runs in a copy, because it would overwrite a developer's own ios/ and android/. */
const projectDirectory = join(tmpdir(), `shift-planner-prebuild-${randomUUID()}`);
const COPIED_PATHS = [
  'package.json',
  'app.config.ts',
  'assets',
  'plugins',
  'src',
  'watch',
  'widgets',
];

export const getPath = (path: string) => join(projectDirectory, path);
export const readText = (path: string) => readFileSync(getPath(path), 'utf8');

export function runProgram(program: string, args: string[], cwd = projectDirectory) {
  return execFileSync(resolve('node_modules/.bin', program), args, {
    cwd,
    env: { ...process.env, NODE_ENV: 'production' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function resolveModules(platform: string, cwd = projectDirectory) {
  return JSON.parse(
    runProgram('expo-modules-autolinking', ['resolve', '--platform', platform, '--json'], cwd),
  ).modules;
}

/** Generates the native project of `platform` before the file's tests, and deletes it after them. */
export function setUpPrebuild(platform: 'ios' | 'android') {
  beforeAll(() => {
    mkdirSync(projectDirectory);
    for (const path of COPIED_PATHS) cpSync(path, getPath(path), { recursive: true });
    symlinkSync(resolve('node_modules'), getPath('node_modules'));
    runProgram('expo', ['prebuild', '--no-install', '--platform', platform]);
  });
  afterAll(() => rmSync(projectDirectory, { recursive: true }));
}
