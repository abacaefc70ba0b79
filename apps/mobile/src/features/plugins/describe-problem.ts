import type { PlaceholderEntry, PluginProblem } from './selectors';

const PROBLEM_TEXTS: Record<PluginProblem, { badge: string; title: string; remedy: string }> = {
  missing: { badge: 'Missing', title: 'Plug-in not installed on this device', remedy: 'install' },
  failed: { badge: 'Failed', title: 'Plug-in is not working', remedy: 'restart' },
  crashed: { badge: 'Crashed', title: 'Plug-in crashed', remedy: 'restart' },
};

export function describeProblem({ status, slot }: PlaceholderEntry, channelName: string) {
  const { badge, title, remedy } = PROBLEM_TEXTS[status];
  const remedies = slot === null ? `${remedy} or replace` : `${remedy}, bypass or replace`;
  const detail = slot?.bypass
    ? `${channelName} plays without it while it is bypassed.`
    : `${channelName} is silent until you ${remedies} it.`;
  return { badge, title, detail };
}
