import { createProject, parseProject, type Project } from '@polyrow/project';

// Fixed, so that a rebuild changes no byte. The app gives each copy its own id and dates.
const PROJECT_ID = '6e696768-7420-4472-a16e-736974000001';
const CREATED_AT = new Date('2027-01-01T00:00:00Z');

type ProjectFields = Pick<Project, 'name' | 'tracks' | 'patterns' | 'instruments' | 'master'> &
  Partial<Project>;

/** Throws unless the result is a valid project. */
export function createContentProject(fields: ProjectFields): Project {
  const defaults = createProject(fields.name, () => PROJECT_ID, CREATED_AT);
  return parseProject({ ...defaults, arrangement: [], ...fields });
}
