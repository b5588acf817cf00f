/** The `provisionId` of an imported table of contents, which repeats the headings and is no clause. */
export const CONTENTS_PROVISION_ID = 'contents';
