export const PROJECTS_DIRECTORY = 'projects';
export const PROJECT_FILE_NAME = 'project.json';
export const SAMPLES_DIRECTORY_NAME = 'samples';

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

export function getSamplesDirectory(projectId: string): string {
  return `${getProjectDirectory(projectId)}/${SAMPLES_DIRECTORY_NAME}`;
}

export function getSamplePath(projectId: string, fileName: string): string {
  return `${getSamplesDirectory(projectId)}/${fileName}`;
}
