import { runAskCommand } from './askCommand';
import { runDictionaryCommand } from './dictionaryCommand';
import { runDiffCommand } from './diffCommand';
import { runSearchCommand } from './searchCommand';

const COMMANDS = {
  dictionary: runDictionaryCommand,
  search: runSearchCommand,
  ask: runAskCommand,
  diff: runDiffCommand,
};

async function main() {
  const [commandName, ...commandArguments] = process.argv.slice(2);
  if (!Object.hasOwn(COMMANDS, commandName)) {
    throw new Error(`Invalid command "${commandName}": expected one of ${Object.keys(COMMANDS).join(', ')}`);
  }
  await COMMANDS[commandName](commandArguments);
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
