/** The tabs of a project, each with the property of a project summary that counts its items. */
export const PROJECT_TABS = [
  { name: 'documents', icon: 'document-text-outline', countProperty: 'documentCount' },
  { name: 'bookmarks', icon: 'bookmark-outline', countProperty: 'bookmarkCount' },
  { name: 'notes', icon: 'create-outline', countProperty: 'noteCount' },
  { name: 'snapshots', icon: 'camera-outline', countProperty: 'snapshotCount' },
  { name: 'comparisons', icon: 'git-compare-outline', countProperty: 'comparisonCount' },
];

/** Returns texts such as "2 bookmarks", with a no-break space, for each kind of item that the project has. */
export function formatProjectCounts(t, project, tabs = PROJECT_TABS) {
  return tabs
    .filter((tab) => project[tab.countProperty] > 0)
    .map((tab) =>
      t(`projects.counts.${tab.name}`, { count: project[tab.countProperty] }).replace(' ', '\u00a0'),
    );
}
