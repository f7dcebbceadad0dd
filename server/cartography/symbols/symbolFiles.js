import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

export const maki = name => resolve(`@mapbox/maki/icons/${name}.svg`);

export const own = name => resolve(`./${name}.svg`);
