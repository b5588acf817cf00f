export function ProjectsOverviewScreen() {
  return null;
}
