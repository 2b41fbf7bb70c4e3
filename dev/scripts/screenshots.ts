import { getChromiumPath } from '../backend/prerequisites';
import { runScript, runTool } from '../backend/runScript';
import { startBackend } from '../backend/startBackend';
import { startBuiltPreview } from '../backend/startPreview';

runScript(async () => {
  getChromiumPath();
  await startBackend();
  await startBuiltPreview();
  return runTool(['playwright', 'test', '--project=screenshots', ...process.argv.slice(2)]);
});
