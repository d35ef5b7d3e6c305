#!/usr/bin/env node
import { requireNode } from './require-node.js';

requireNode();
import(new URL('../dist/server/main.js', import.meta.url).href);
