import type { PlaceholderEntry, PluginProblem } from './selectors';

const PROBLEM_TEXTS: Record<PluginProblem, { badge: string; title: string; remedy: string }> = {
  missing: { badge: 'Missing', title: 'Plug-in not installed on this device', remedy: 'install' },
  failed: { badge: 'Failed', title: 'Plug-in is not working', remedy: 'restart' },
  crashed: { badge: 'Crashed', title: 'Plug-in crashed', remedy: 'restart' },
};

function describeSound({ status, slot, isBypassed }: PlaceholderEntry, channelName: string) {
  if (!isBypassed)
    return `${channelName} is silent until you ${PROBLEM_TEXTS[status].remedy}, bypass or replace it.`;
  return `${channelName} plays ${slot === null ? 'a built-in synth' : 'without it'} while it is bypassed.`;
}

export function describeProblem(entry: PlaceholderEntry, channelName: string) {
  const { badge, title } = PROBLEM_TEXTS[entry.status];
  return { badge, title, detail: describeSound(entry, channelName) };
}
