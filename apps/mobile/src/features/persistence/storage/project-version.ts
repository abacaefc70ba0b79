import type { Project } from '@polyrow/project';

export function getVersionMs(project: Project): number {
  return Date.parse(project.updatedAt);
}

export function copyWithVersion(project: Project, versionMs: number): Project {
  return { ...project, updatedAt: new Date(versionMs).toISOString() };
}
