#!/usr/bin/env node
import { Command } from 'commander';

await new Command('lineup').description('The batting order that scores the most runs.').parseAsync();
