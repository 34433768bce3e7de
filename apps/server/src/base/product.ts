import manifest from '../../../../package.json';

export const PRODUCT = manifest.name;
export const VERSION = manifest.version;
export const NODE_VERSIONS = manifest.engines.node;
