import { SOURCES } from '@secops/core/sources/registry.js';

export const SOURCE_CHOICES = Object.values(SOURCES).map(({ code, name }) => ({ id: code, name }));
