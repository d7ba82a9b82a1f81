// Imports run one way: app, server and cli → core; routes → features → data → platform.
const ban = (files, ...patterns) => ({ files, rules: { 'no-restricted-imports': ['error', { patterns }] } });

const NO_BACKEND = {
  regex: '^(@lineup/(server|cli)|node:)',
  message: 'This code runs on phones, where there is no Node and no server code.',
};
const NO_ESCAPE = {
  regex: '^(\\.\\./)+(app|features|data|platform|ui)/',
  message: 'Reach other folders as "@/folder/…", so that the import rules can see it.',
};

export const importRules = [
  ban(['core/src/**'], NO_BACKEND, {
    regex: '^(@lineup/|react|expo)',
    message: 'Core is pure TypeScript that the app, the server and the command all share.',
  }),
  ban(['core/src/engine/**'], {
    regex: '^[^.]|/(team|league|import|access|sync|game)/',
    message: 'The engine imports nothing: it knows plays and orders, not players or leagues.',
  }),
  ban(['server/src/**', 'cli/src/**'], {
    regex: '^(@lineup/(app|cli)|react|expo)',
    message: 'The server and the command share code with the app through core.',
  }),
  ban(['app/src/app/**'], NO_BACKEND, NO_ESCAPE),
  ban(['app/src/features/**'], NO_BACKEND, NO_ESCAPE, {
    regex: '^(@/(features|app)/|\\.\\./(teams|import|optimize|lineups|account|shell)/)',
    message:
      'Features do not import each other. Navigate to the route, or move the part to ui/, data/ or core.',
  }),
  ban(['app/src/data/**'], NO_BACKEND, NO_ESCAPE, {
    regex: '^@/(app|features|ui)/',
    message: 'Data knows nothing of screens.',
  }),
  ban(['app/src/platform/**'], NO_BACKEND, NO_ESCAPE, {
    regex: '^@/(app|features|data|ui)/',
    message: 'Platform adapters sit at the bottom, so that each can be swapped for its web twin.',
  }),
  ban(['app/src/ui/**'], NO_BACKEND, NO_ESCAPE, {
    regex: '^(@/(app|features|data)/|@lineup/core)',
    message: 'Components in ui/ know nothing of baseball or of stored data.',
  }),
];
