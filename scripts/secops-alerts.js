#!/usr/bin/env node
import { launch } from './launcher.js';

await launch(() => import('../apps/server/cli/main.js'));
