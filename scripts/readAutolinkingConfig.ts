import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

interface CliConfig {
  dependencies: Record<string, unknown>;
  project: { android: { applicationId: string } };
}

/** Runs `react-native config` in `packageDirectory`, as that package's Gradle root does. */
export function readAutolinkingConfig(packageDirectory: string): {
  applicationId: string;
  libraryNames: string[];
} {
  const output = execFileSync(
    process.execPath,
    [resolve('node_modules/react-native/cli.js'), 'config'],
    {
      cwd: packageDirectory,
      encoding: 'utf8',
    },
  );
  const { dependencies, project } = JSON.parse(output) as CliConfig;
  return {
    applicationId: project.android.applicationId,
    libraryNames: Object.keys(dependencies).sort(),
  };
}
