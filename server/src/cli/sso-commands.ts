import type { Command } from 'commander';

export function addSsoCommands(program: Command): void {
  void program;
}
