import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Tests and generated types, which no build reads. */
const NOT_AN_INPUT = /\.test\.|[\\/]testing[\\/]|uniwind-types/;

function filesIn(path) {
  const paths = statSync(path).isDirectory()
    ? readdirSync(path, { recursive: true }).map(name => join(path, name))
    : [path];
  return paths.filter(file => statSync(file).isFile() && !NOT_AN_INPUT.test(file.slice(root.length))).sort();
}

function fingerprint(inputs, salt) {
  const hash = createHash('sha256').update(salt);
  for (const file of inputs.flatMap(input => filesIn(join(root, input))))
    hash.update(file.slice(root.length)).update(readFileSync(file));
  return hash.digest('hex');
}

/** Runs `step` unless the stamp file says that it has run on these very inputs. */
export async function whenChanged({ inputs, stamp, salt = '' }, step) {
  const stampFile = join(root, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint(inputs, salt))
    return;
  await step();
  writeFileSync(stampFile, fingerprint(inputs, salt));
}
