export const backupScreens = { Backup: () => require('./screens/BackupScreen').BackupScreen };
