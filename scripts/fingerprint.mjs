import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

function filesIn(path) {
  const names = statSync(path).isDirectory() ? readdirSync(path, { recursive: true }).map(name => join(path, name)) : [path];
  return names.filter(name => statSync(name).isFile() && !/\.test\.|[\\/]testing[\\/]|uniwind-types/.test(name.slice(root.length))).sort();
}

/** Runs `step` unless the stamp file says that it has run on these very inputs. */
export async function whenChanged({ inputs, stamp, salt = '' }, step) {
  const fingerprint = () => inputs.flatMap(input => filesIn(join(root, input)))
    .reduce((hash, file) => hash.update(file.slice(root.length)).update(readFileSync(file)), createHash('sha256').update(salt))
    .digest('hex');
  const stampFile = join(root, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint())
    return;
  await step();
  writeFileSync(stampFile, fingerprint());
}
