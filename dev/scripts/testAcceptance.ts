import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../backend/paths';
import { SetupError } from '../backend/prerequisites';
import { runScript, runTool } from '../backend/runScript';
import { startBackend } from '../backend/startBackend';

const TEST_DIRECTORY = 'tests/acceptance';
const TEST_SUFFIX = '.test.tsx';

runScript(async () => {
  const knownNames = readdirSync(path.join(PROJECT_ROOT, TEST_DIRECTORY)).map(fileName =>
    path.basename(fileName, TEST_SUFFIX),
  );
  const requestedNames = process.argv.slice(2);
  const unknownName = requestedNames.find(name => !knownNames.includes(name));
  if (unknownName) {
    throw new SetupError(
      `No acceptance test is named ${unknownName}. Choose from: ${knownNames.join(', ')}`,
    );
  }
  const names = requestedNames.length > 0 ? requestedNames : knownNames;
  await startBackend();
  return runTool(['jest', ...names.map(name => `${TEST_DIRECTORY}/${name}${TEST_SUFFIX}`)]);
});
