import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { SessionReplay, type InputFile } from './SessionReplay';

const USAGE =
  'Usage: npm run replay:session -- ROUTE.gpx [TRACK.gpx] [--export OUTPUT.gpx]';

/** npm runs a script in the project root, and passes the user's directory as INIT_CWD. */
function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argumentPath);
}

async function readInputFile(argumentPath: string): Promise<InputFile> {
  return {
    fileName: path.basename(argumentPath),
    bytes: await readFile(resolveArgumentPath(argumentPath)),
  };
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { export: { type: 'string' } },
  });
  if (positionals.length < 1 || positionals.length > 2) {
    throw new Error(USAGE);
  }
  const trackPath = positionals.at(1);
  if (values.export !== undefined && trackPath === undefined) {
    throw new Error(`--export requires TRACK.gpx\n${USAGE}`);
  }

  const replay = await SessionReplay.start(await readInputFile(positionals[0]));
  if (trackPath !== undefined) {
    const session = await replay.recordTrack(await readInputFile(trackPath));
    if (values.export !== undefined) {
      await writeFile(
        resolveArgumentPath(values.export),
        await replay.exportSession(session),
      );
    }
  }
  process.stdout.write(
    `${JSON.stringify(await replay.buildReport(), null, 2)}\n`,
  );
}

runCommand().catch((error: Error) => {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
});
