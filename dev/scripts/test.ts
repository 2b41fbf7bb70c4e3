import { getChromiumPath } from '../backend/prerequisites';
import { runScript, runTool } from '../backend/runScript';
import { startBackend } from '../backend/startBackend';
import { startBuiltPreview } from '../backend/startPreview';

runScript(async () => {
  getChromiumPath();
  await startBackend();
  const jestExitCode = await runTool(['jest', '--silent']);
  await startBuiltPreview();
  const playwrightExitCode = await runTool(['playwright', 'test', '--project=e2e']);
  return jestExitCode || playwrightExitCode;
});
