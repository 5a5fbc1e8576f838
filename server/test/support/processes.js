import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { waitUntil } from '../../dev/wait-until.js';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs `command` in a shell, as npm does, with only the variables in `environment` and this Node on PATH. */
export function spawnCommand(command, directory, environment) {
  const child = spawn(command, {
    shell: true,
    cwd: directory,
    env: { ...environment, PATH: dirname(process.execPath) },
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));

  function matchOutput(pattern) {
    if (child.exitCode !== null && !pattern.test(output)) throw new Error(`${command} exited: ${output}`);
    return output.match(pattern);
  }

  const waitForExit = async () => ({ exitCode: (await closed)[0], output });
  return {
    waitForOutput: (pattern) => waitUntil(`${command} prints ${pattern}`, () => matchOutput(pattern)),
    waitForExit,
    stop(signal) {
      child.kill(signal);
      return waitForExit();
    },
  };
}

export function spawnScript(scriptPath, environment) {
  return spawnCommand(`exec node ${scriptPath}`, SERVER_DIRECTORY, environment);
}
